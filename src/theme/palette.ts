export interface PlantColours {
  soil: string;
  stem: string;
  leaf: string;
  petal: string;
  petalDeep: string;
  gold: string;
}

export interface Palette {
  isDark: boolean;
  ground: string;
  card: string;
  raised: string;
  line: string;
  ink: string;
  inkSoft: string;
  accent: string;
  onAccent: string;
  accentWash: string;
  danger: string;
  dangerWash: string;
  scrim: string;
  /** A calendar day at each plant stage. The last two take `onAccent` text. */
  shades: readonly [string, string, string, string, string];
  plant: PlantColours;
}

const light: Palette = {
  isDark: false,
  ground: '#F8F2F1',
  card: '#FFFDFC',
  raised: '#EEE2E3',
  line: '#DECDD1',
  ink: '#2D1F29',
  inkSoft: '#68555F',
  accent: '#7C3F63',
  onAccent: '#FFF8FA',
  accentWash: '#F2DCE4',
  danger: '#A63016',
  dangerWash: '#FBE3DA',
  scrim: '#2D1F2999',
  shades: ['#F8F2F1', '#F0D9E2', '#DDB0C5', '#9C5A7F', '#6B3254'],
  plant: {
    soil: '#C9ADA0',
    stem: '#4E7F5B',
    leaf: '#74A67B',
    petal: '#E59CBB',
    petalDeep: '#B85F8B',
    gold: '#D99A34',
  },
};

const dark: Palette = {
  isDark: true,
  ground: '#161015',
  card: '#221921',
  raised: '#33262F',
  line: '#463641',
  ink: '#F6EBEC',
  inkSoft: '#BCA8B0',
  accent: '#EBB4CB',
  onAccent: '#2B1220',
  accentWash: '#3D2433',
  danger: '#FFA688',
  dangerWash: '#3B1D16',
  scrim: '#000000B3',
  shades: ['#161015', '#3A2431', '#6B4058', '#BE86A1', '#EBB4CB'],
  plant: {
    soil: '#54392F',
    stem: '#6FA47B',
    leaf: '#94C79A',
    petal: '#F5C8DA',
    petalDeep: '#D584AB',
    gold: '#F4CB7B',
  },
};

const watch: Palette = { ...dark, ground: '#000000' };

// As dark as text can be while it keeps a contrast of 4.5.
const dim: Palette = {
  ...watch,
  card: '#0B080A',
  raised: '#140F12',
  line: '#251C21',
  ink: '#978588',
  inkSoft: '#8C7B7F',
  accent: '#9C7886',
  onAccent: '#000000',
  accentWash: '#150C11',
  danger: '#B9765F',
  dangerWash: '#140907',
};

export const PALETTES = { light, dark, watch, dim };

export type PaletteName = keyof typeof PALETTES;
