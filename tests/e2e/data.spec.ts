import { parse } from 'papaparse';

import { expect, test } from './app';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.replay('seconds,bpm\n0,72\n30,64');
  await app.watch.complete('Coherent', 300);
  await app.watch.press('Done', 'Garden');
  await app.phone.shows('5 min this week');
  await app.phone.press('Settings');
});

test('the CSV holds each session, with a fall as a plain negative number', async ({ app }) => {
  const { data } = parse(await app.download('Export CSV'), { skipEmptyLines: true });
  expect(data).toHaveLength(2);
  expect(data[1]).toEqual(expect.arrayContaining(['Coherent', '300', '-8']));
});

test('Delete all data clears both devices and the reminder, and waits for the watch', async ({
  app,
  page,
}) => {
  const { phone, watch } = app;
  await phone.toggle('Wind-down reminder').click();
  await app.set('Link', false);
  await phone.press('Delete all data', 'Delete everything');
  await phone.shows('Waiting for the watch', 'Out of reach');
  await watch.shows('5 min this week');
  await app.set('Link', true);
  await phone.shows('All data has been deleted.', 'Nothing is waiting.');
  await watch.shows('0 min this week');
  await expect(phone.toggle('Wind-down reminder')).not.toBeChecked();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('coherent');
  await page.clock.fastForward('12:00:00');
  await expect(phone.text('Time to wind down')).toBeHidden();
});

test('with the link down, Delete all data and a restore leave the history on both', async ({
  app,
}) => {
  const backup = await app.download('Back up');
  await app.set('Link', false);
  await app.phone.press('Delete all data', 'Delete everything');
  await app.restore(backup);
  await app.phone.shows('1 session was added');
  await app.set('Link', true);
  await app.phone.shows('Nothing is waiting.');
  await expect(app.phone.text('Waiting for the watch')).toBeHidden();
  await app.watch.shows('5 min this week');
  await app.restore(backup);
  await app.phone.shows('no new sessions');
  await app.phone.press('Back');
  await app.phone.shows('5 min this week');
});

test('a session deleted singly stays deleted through a restore', async ({ app }) => {
  const backup = await app.download('Back up');
  await app.phone.press('Back', 'Today', 'Coherent', 'Delete session', 'Delete');
  await app.phone.shows('No sessions on this day.');
  await app.phone.press('Back', 'Settings');
  await app.restore(backup);
  await app.phone.shows('no new sessions');
  await app.watch.shows('0 min this week');
});

test('a re-saved backup fills a new phone and watch, and a bad file is refused by its cause', async ({
  app,
  page,
}) => {
  const backup = await app.download('Back up');
  await Promise.all([page.waitForEvent('load'), app.controls.press('Reset')]);
  await app.phone.shows('Start your first session');
  await app.phone.press('Settings');
  await app.watch.press('Garden');
  for (const [file, cause] of [
    [backup.slice(0, -40), 'cut off'],
    ['{"workouts":[]}', 'not a Lulltap backup'],
    [JSON.stringify({ ...JSON.parse(backup), version: 2 }), 'from a newer Lulltap'],
  ]) {
    await app.restore(file);
    await app.phone.shows(cause);
  }
  await app.watch.shows('0 min this week');
  await app.restore(
    `\uFEFF${JSON.stringify(JSON.parse(backup), null, 2).replaceAll('\n', '\r\n')}`,
  );
  await app.watch.shows('5 min this week');
});

test('bedtime settings reach the watch, and a start of 06:00 is refused', async ({ app }) => {
  const { phone, watch } = app;
  await watch.press('Back');
  await phone.field('Bedtime starts').fill('06:00');
  await phone.shows('cannot start then');
  await app.set('Link', false);
  await phone.field('Bedtime starts').fill('09:30');
  await phone.shows('1 change is waiting');
  await expect(watch.text('Bedtime')).toBeHidden();
  await app.set('Link', true);
  await watch.shows('Bedtime');
  await phone.toggle('Bedtime mode').click();
  await expect(watch.text('Bedtime')).toBeHidden();
});

test('a reminder that the platform refuses goes back off', async ({ app }) => {
  await app.set('Refused reminder', true);
  await app.phone.toggle('Wind-down reminder').click();
  await app.phone.shows('would not set the reminder');
  await expect(app.phone.toggle('Wind-down reminder')).not.toBeChecked();
});

test('failing storage is named wherever it is met, and Retry recovers', async ({ app, page }) => {
  const { phone } = app;
  await app.set('Failing storage', true);
  await phone.radio('Dark').click();
  await phone.shows('could not be saved');
  await expect(phone.radio('System')).toBeChecked();
  await app.set('Failing storage', false);

  await app.set('Failing reads', true);
  await page.reload();
  await phone.shows('Lulltap could not start');
  await app.set('Failing reads', false);
  await phone.press('Retry');
  await phone.shows('5 min this week');
});

test('a corrupt value is reported until acknowledged, and the watch gives its copy back', async ({
  app,
  page,
}) => {
  await page.evaluate(() => localStorage.setItem('phone:records/2027-01.0', '[{"chan'));
  await page.reload();
  await app.phone.shows('1 stored item could not be read', '5 min this week');
  await app.phone.press('Done');
  await page.reload();
  await app.phone.shows('5 min this week');
  await expect(app.phone.text('could not be read')).toBeHidden();
});
