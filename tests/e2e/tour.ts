import type { en } from '@src/i18n/en';

import { expect, type App, type Device } from './app';

type Words = typeof en;

/** Called at each screen and state. */
export type Visit = (name: string, device: Device) => Promise<void>;

export const loadSamples = async (app: App) => {
  await app.controls.press('Sample history');
  await app.controls.shows('made-up sessions');
};

const practise = async (app: App, device: Device, t: Words, visit: Visit, toPatterns: string[]) => {
  const at = (name: string) => visit(name, device);
  const skip = (seconds: number) => app.page.clock.fastForward(seconds * 1000);
  const start = async () => {
    await device.press(t.setup.start);
    await expect(device.button(t.setup.start)).toBeHidden();
  };

  await device.press(...toPatterns);
  await at('patterns');
  await device.press(t.lesson.title);
  await at('lesson');
  await device.press(t.lesson.play);
  await skip(10);
  await at('lesson-playing');
  await device.press(t.lesson.stop, t.common.back, t.patterns.sigh.name, t.setup.fewerCycles);
  await at('setup-too-short');
  await app.set('Failing haptics', true);
  await start();
  await skip(5);
  await at('session-no-haptics');
  await skip(10);
  await device.shows(t.summary.tooShort);
  await at('summary-too-short');
  await app.set('Failing haptics', false);

  await device.press(t.common.done, ...toPatterns, t.patterns.calm46.name);
  await at('setup');
  await start();
  await skip(26);
  await at('session');
  await device.press(t.session.pause);
  await at('session-paused');
  await device.press(t.session.resume);
  await skip(103);
  await device.shows(t.summary.calmQuestion);
  await at('summary');

  await device.press(t.common.done, ...toPatterns);
  await app.controls.field('Time of day').fill('21:30');
  await at('patterns-bedtime');
  await device.press(t.patterns.driftOff.name);
  await at('setup-drift-off');
  await device.press(t.common.back, t.patterns.box.name);
  await at('setup-bedtime');
  await start();
  await at('session-dark');
  await device.press(t.session.showControls);
  await at('session-dim');
  await app.set('Failing storage', true);
  await app.set('Health access', false);
  await skip(163);
  await device.shows(t.summary.saveFailed);
  await at('summary-failing');
  await device.press(t.common.done);
  await at('home-unsaved');
  await app.set('Failing storage', false);
  await device.press(t.common.retry);
};

const failToStart = async (app: App, device: Device, t: Words, visit: Visit) => {
  await app.set('Failing reads', true);
  await app.page.reload();
  await device.shows(t.startup.title);
  await visit('startup-failing', device);
};

export const tourWatch = async (app: App, t: Words, visit: Visit) => {
  const { watch } = app;
  await watch.press(t.garden.title);
  await visit('garden-empty', watch);
  await loadSamples(app);
  await visit('garden', watch);
  await watch.press(t.common.back);
  await practise(app, watch, t, visit, []);
  await failToStart(app, watch, t, visit);
};

export const tourPhone = async (app: App, t: Words, visit: Visit) => {
  const { phone } = app;
  const at = (name: string) => visit(name, phone);
  const open = async (name: string, ...buttons: string[]) => {
    await phone.press(...buttons);
    await at(name);
  };
  const [back, today] = [t.common.back, t.calendar.today.split(',')[0]];

  await at('calendar-empty');
  await open('day-empty', today);
  await open('insights-empty', back, t.insights.title);
  await phone.press(back);
  await loadSamples(app);
  await at('calendar');
  await app.page.reload();
  await phone.shows(t.calendar.minutes);
  await app.set('Failing reads', true);
  await phone.press(t.calendar.previous);
  await phone.button(t.common.retry).scrollIntoViewIfNeeded();
  await at('calendar-failing');
  await open('insights-failing', t.insights.title);
  await app.set('Failing reads', false);
  await open('insights', t.common.retry);
  await open('settings', back, t.settings.title);
  await open('privacy', t.privacy.title);
  await open('editor', back, back, t.calendar.breathe, t.editor.new);
  await phone.field(t.editor.secondsOf.replace('{{number}}', '1')).fill('21');
  await open('editor-faults', t.editor.save);
  await open('editor-discard', back);
  await phone.press(t.editor.discard, back);

  await practise(app, phone, t, visit, [t.calendar.breathe]);
  await open('day', today);
  await phone.button(t.patterns.calm46.name).last().click();
  await at('detail');
  await open('detail-delete', t.detail.delete);
  await phone.press(t.common.cancel, back, back, t.settings.title);

  await app.set('Notifications', false);
  await app.set('Link', false);
  await phone.field(t.settings.evening.bedtimeStart).fill('06:00');
  await open('settings-delete-all', t.settings.data.deleteAll);
  await phone.press(t.settings.data.deleteAllConfirm);
  await phone.shows(t.settings.data.clearWaiting);
  await at('settings-failing');
  await failToStart(app, phone, t, visit);
};
