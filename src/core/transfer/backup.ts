import type { Change } from '../sync/change';

export const BACKUP_RULES = {
  format: 'lulltap-backup',
  version: 1,
  maxBytes: 100_000_000,
} as const;

export interface BackupWriter {
  add: (changes: Change[]) => void;
  parts: () => string[];
}

/** Builds the file in pieces, a record a line, so that no step handles the whole history. */
export const createBackupWriter = (createdAt: string): BackupWriter => {
  const pieces: string[] = [];
  let recordCount = 0;
  return {
    add: (changes) => {
      // A backup made after Delete all must not clear what an earlier one brings back.
      const lines = changes.filter(({ type }) => type !== 'cleared').map((c) => JSON.stringify(c));
      if (lines.length === 0) return;
      pieces.push(`${recordCount === 0 ? '' : ','}\n${lines.join(',\n')}`);
      recordCount += lines.length;
    },
    parts: () => {
      const { format, version } = BACKUP_RULES;
      const header = JSON.stringify({ format, version, createdAt, recordCount });
      return [`${header.slice(0, -1)},"records":[`, ...pieces, '\n]}\n'];
    },
  };
};
