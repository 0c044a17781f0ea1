import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';

import { PALETTES } from '@src/theme/palette';
import { buildTheme, DISPLAY_FONT } from '@src/theme/theme';

import { useConditions } from '../conditions';
import type { Rig } from '../rig';
import { Controls } from './Controls';
import { PhoneFrame } from './PhoneFrame';
import { WatchFrame } from './WatchFrame';

const LARGE_TEXT = 1.3;

const TOKENS = `:root { --display: ${DISPLAY_FONT}; ${Object.entries(PALETTES.dark)
  .filter(([, value]) => typeof value === 'string')
  .map(([name, value]) => `--${name}: ${String(value)};`)
  .join(' ')} }`;

// A browser has no system text size, so each size of the theme is enlarged where it is found.
const LARGE_TEXT_RULES = (['phone', 'watch'] as const)
  .flatMap((device) => Object.values(buildTheme(device, 'dark').type))
  .map(
    ({ fontSize = 0, lineHeight = 0 }) =>
      `.screen [style*="font-size: ${fontSize}px; line-height: ${lineHeight}px"] {
        font-size: ${fontSize * LARGE_TEXT}px !important;
        line-height: ${lineHeight * LARGE_TEXT}px !important;
      }`,
  )
  .join('\n');

export const DevPage = ({ rig }: { rig: Rig }): ReactNode => {
  const hasLargeText = useConditions((now) => now.hasLargeText);
  const [hasFont, fontError] = useFonts({ Roboto_400Regular });
  if (!hasFont && !fontError) return null;
  return (
    <main className="page">
      <link rel="stylesheet" href="/page.css" precedence="page" />
      <link rel="stylesheet" href="/devices.css" precedence="page" />
      <style>{TOKENS}</style>
      {hasLargeText && <style>{LARGE_TEXT_RULES}</style>}
      <div className="wrist">
        <h1>Lulltap</h1>
        <p>A breathing coach that you follow with your eyes closed. Pick a pattern below.</p>
        <WatchFrame rig={rig} />
        <p className="hint">Scroll for more, and drag to the right to go back.</p>
      </div>
      <PhoneFrame rig={rig} />
      <Controls rig={rig} />
    </main>
  );
};
