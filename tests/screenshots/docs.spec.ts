import { test, type Device } from '../e2e/app';
import { loadSamples } from '../e2e/tour';

const save = (name: string, { root }: Device) =>
  root.locator('.case').screenshot({ path: `docs/images/${name}.png`, omitBackground: true });

test('takes the pictures in the docs', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.open('2027-01-24T19:30:00Z');
  const { phone, watch } = app;
  await loadSamples(app);
  await app.controls.field('HRV, ms').fill('38');
  await phone.shows('41 min this week');
  await app.freeze();
  await watch.start('Suggested');
  await app.wait(18);
  await page.screenshot({ path: 'docs/images/dev-page.jpg', quality: 85 });

  await page.addStyleTag({
    content: '.page, .watch { background: none } .case, .pulse { box-shadow: none }',
  });
  await page.clock.fastForward(300_000);
  await page.clock.resume();
  await watch.picture('sparkline').locator('circle').waitFor();
  await save('watch-summary', watch);
  await watch.press('Done');
  await watch.shows('low HRV');
  await save('watch-home', watch);
  await watch.press('Suggested');
  await save('watch-setup', watch);
  await watch.press('Back', 'Garden');
  await watch.shows('min this week');
  await save('watch-garden', watch);

  await page.emulateMedia({ colorScheme: 'light' });
  await phone.press('Insights');
  await phone.picture('Latest sessions').locator('circle').first().waitFor();
  await save('phone-insights', phone);
  await phone.press('Back', 'Settings');
  await save('phone-settings', phone);
  await phone.press('Back', 'Today');
  await phone.button('Coherent').last().click();
  await phone.radio('4').click();
  await phone.picture('sparkline').locator('circle').waitFor();
  await save('phone-session', phone);
});
