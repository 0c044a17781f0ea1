import AxeBuilder from '@axe-core/playwright';

import { en } from '@src/i18n/en';
import { pt } from '@src/i18n/pt';

import { expect, test } from './app';
import { layoutFaults } from './layoutFaults';
import { tourPhone, tourWatch } from './tour';

const SUNDAY_EVENING = '2027-01-24T19:55:00Z';

const VARIANTS = [
  { shape: 'Round, 227 dp', words: en, hasAxe: true },
  { shape: 'Round, 192 dp', words: en },
  { shape: 'Round, 192 dp', words: en, isLarge: true },
  { shape: 'Round, 192 dp', words: pt, isLarge: true },
  { shape: 'Square, 192 dp', words: pt },
  { width: '375 dp', words: en, hasAxe: true },
  { width: '320 dp', words: en, hasAxe: true, isDark: true, isLarge: true },
  { width: '320 dp', words: pt, isLarge: true },
];

for (const { shape, width, words, hasAxe, isDark, isLarge = false } of VARIANTS) {
  const language = words === en ? 'English' : 'Português';
  const title = [shape ?? `Phone, ${width}`, language, isDark && 'dark', isLarge && 'large text'];

  test(`every screen fits and can be used: ${title.filter(Boolean).join(', ')}`, async ({
    app,
    page,
  }, info) => {
    test.slow();
    await page.emulateMedia({ colorScheme: isDark ? 'dark' : 'light' });
    await app.open(SUNDAY_EVENING);
    await app.controls.field(shape ? 'Watch shape' : 'Phone width').selectOption(shape ?? width);
    await app.controls.field('Language').selectOption(language);
    await app.set('Large text', isLarge);

    await (shape ? tourWatch : tourPhone)(app, words, async (name, device) => {
      const screen = device.root.locator('.screen');
      await expect(screen.getByRole('progressbar', { name: words.common.loading })).toHaveCount(0);
      await screen.screenshot({ path: info.outputPath(`${name}.png`) });

      const limits = { isRound: shape?.startsWith('Round'), minTarget: shape ? 48 : 44 };
      expect.soft(await screen.evaluate(layoutFaults, limits), name).toEqual([]);
      if (!hasAxe) return;
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      );
      expect.soft(found, name).toEqual([]);
    });
  });
}
