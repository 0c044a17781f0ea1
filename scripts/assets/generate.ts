import { mkdirSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { PALETTES } from '@src/theme/palette';

const FOLDER = 'assets/images';
const { light, dark } = PALETTES;

/** One breath, with a long exhale, and the tap that begins it. `size` 1 fills a round icon. */
const mark = (line: string, tap: string, size: number): string => `
  <g transform="translate(50 50) scale(${size}) translate(-50 -50)" fill="none">
    <path d="M 19 69 C 28 69 29 49 39 49 C 53 49 58 69 81 69" stroke="${line}" stroke-width="6.5" stroke-linecap="round"/>
    <circle cx="61" cy="35" r="5.5" fill="${tap}"/>
    <circle cx="61" cy="35" r="11" stroke="${tap}" stroke-width="2" opacity="0.45"/>
  </g>`;

const dusk = `
  <linearGradient id="dusk" x2="0" y2="1">
    <stop stop-color="${dark.card}"/><stop offset="1" stop-color="${light.shades[4]}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#dusk)"/>`;

const lit = (size: number): string => mark(dark.accent, dark.plant.gold, size);

const IMAGES: Record<string, [art: string, pixels: number]> = {
  icon: [dusk + lit(1), 1024],
  'icon-dark': [lit(1), 1024],
  'icon-tinted': [`<rect width="100" height="100"/>${mark('white', 'white', 1)}`, 1024],
  'adaptive-foreground': [lit(0.7), 1024],
  'adaptive-monochrome': [mark('white', 'white', 0.7), 1024],
  notification: [mark('white', 'white', 1.35), 96],
  'splash-light': [mark(light.accent, light.plant.gold, 1), 768],
  'splash-dark': [lit(1), 768],
};

mkdirSync(FOLDER, { recursive: true });
for (const [name, [art, pixels]] of Object.entries(IMAGES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${art}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: pixels } });
  writeFileSync(`${FOLDER}/${name}.png`, image.render().asPng());
}
