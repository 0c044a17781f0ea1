import { App, expect, test } from './app';

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a 22:00 session keeps its date and time when viewed from Tokyo', async ({
    app,
    browser,
    context,
  }) => {
    await app.open('2027-01-07T22:00:00-08:00');
    await app.watch.complete('Box', 163);
    await expect(app.phone.button('Today')).toHaveAccessibleName(/2 minutes/);

    const abroad = await browser.newContext({
      timezoneId: 'Asia/Tokyo',
      storageState: await context.storageState(),
    });
    const tokyo = new App(await abroad.newPage());
    await tokyo.open('2027-01-08T20:00:00+09:00');
    await expect(tokyo.phone.button('Today')).toHaveAccessibleName(/January 8, 2027: 0 minutes/);
    await tokyo.phone.press('January 7');
    await tokyo.phone.shows('10:00 PM');
    await abroad.close();
  });
});

test('Sunday 23:58 to 00:03 counts once, on Sunday', async ({ app }) => {
  await app.open('2027-01-10T23:58:00Z');
  await app.watch.complete('Coherent', 300);
  await expect(app.phone.button('January 10')).toHaveAccessibleName(/5 minutes/);
  await expect(app.phone.button('Today')).toHaveAccessibleName(/January 11, 2027: 0 minutes/);
});

test('left open past 21:00, midnight and Monday, the apps follow with no restart', async ({
  app,
  page,
}) => {
  await app.open('2027-01-31T20:50:00Z');
  const { phone, watch } = app;
  await watch.complete('Box', 163);
  await watch.press('Done');
  await expect(watch.button('Suggested')).toHaveAccessibleName(/Calm 4-6/);
  await expect(watch.text('Bedtime')).toBeHidden();
  await page.clock.fastForward('10:00');
  await watch.shows('Bedtime', 'Night, time for sleep');

  await watch.press('Garden');
  await watch.shows('2 min this week');
  await page.clock.fastForward('03:00:00');
  await watch.shows('0 min this week');
  await phone.shows('February 2027');
  await phone.press('Previous month');
  await expect(phone.button('January 31')).toHaveAccessibleName(/2 minutes/);
});

for (const [timezoneId, sunday] of [
  ['America/Los_Angeles', '2027-03-14T12:00:00-07:00'],
  ['America/Los_Angeles', '2027-11-07T12:00:00-08:00'],
  ['America/Santiago', '2027-09-05T12:00:00-03:00'],
]) {
  test.describe(`as the clocks change in ${timezoneId} on ${sunday.slice(0, 10)}`, () => {
    test.use({ timezoneId });

    test('the week has seven plots', async ({ app }) => {
      await app.open(sunday);
      await app.watch.complete('Sigh', 21);
      await app.watch.press('Done', 'Garden');
      await expect(app.watch.picture('stage')).toHaveText([...'MTWTFSS']);
      await expect(app.watch.picture('Sunday: 1 minute')).toBeVisible();
    });
  });
}
