import type { TextStyle } from 'react-native';

import type { DeviceKind } from '@src/core/session/session';

import { PALETTES, type Palette, type PaletteName } from './palette';

export const DISPLAY_FONT = 'Quicksand_600SemiBold';

export type TextVariant = 'figure' | 'title' | 'heading' | 'body' | 'caption';

export interface Layout {
  gap: number;
  padding: number;
  radius: number;
  target: number;
  icon: number;
}

export interface Theme {
  isWatch: boolean;
  palette: Palette;
  type: Record<TextVariant, TextStyle>;
  layout: Layout;
}

const display = (fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily: DISPLAY_FONT,
  fontSize,
  lineHeight,
});

const SIZES: Record<DeviceKind, Pick<Theme, 'type' | 'layout'>> = {
  phone: {
    type: {
      figure: display(36, 44),
      title: display(24, 30),
      heading: display(17, 22),
      body: { fontSize: 15, lineHeight: 21 },
      caption: { fontSize: 13, lineHeight: 18 },
    },
    layout: { gap: 12, padding: 16, radius: 22, target: 48, icon: 20 },
  },
  watch: {
    type: {
      figure: display(24, 28),
      title: display(17, 21),
      heading: display(15, 18),
      body: { fontSize: 13, lineHeight: 17 },
      caption: { fontSize: 12, lineHeight: 15 },
    },
    layout: { gap: 6, padding: 12, radius: 22, target: 48, icon: 18 },
  },
};

export const buildTheme = (device: DeviceKind, palette: PaletteName): Theme => ({
  isWatch: device === 'watch',
  palette: PALETTES[palette],
  ...SIZES[device],
});
