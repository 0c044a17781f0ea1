export const KEYS = {
  format: 'format',
  link: 'link',
  index: 'index',
  totals: 'totals',
  journal: 'journal',
  figures: 'figures',
  asideSeen: 'asideSeen',
} as const;

export const PREFIXES = { shard: 'records/', setAside: 'aside/' } as const;
