import { readFile } from 'node:fs/promises';

import { expect, test as base, type Locator, type Page } from '@playwright/test';

/** A Thursday morning. Lisbon keeps UTC in January. */
const MORNING = '2027-01-07T10:00:00Z';

const startingWith = (text: string) =>
  new RegExp(`^${text.replace(/[+.*?()[\]]/g, '\\$&')}($|[,.:])`);

/** One device on the dev page, driven as a user would drive it. */
export class Device {
  constructor(
    readonly root: Locator,
    readonly page: Page,
  ) {}

  /** By its whole name, or by the name's first clause. */
  button(name: string) {
    return this.root.getByRole('button', { name: startingWith(name) });
  }

  async press(...names: string[]) {
    for (const name of names) await this.button(name).click();
  }

  text(text: string | RegExp) {
    return this.root.getByText(text).filter({ visible: true }).first();
  }

  async shows(...texts: (string | RegExp)[]) {
    for (const text of texts) await expect(this.text(text)).toBeVisible();
  }

  toggle(name: string) {
    return this.root.getByRole('switch', { name });
  }

  radio(name: string) {
    return this.root.getByRole('radio', { name, exact: true });
  }

  field(label: string) {
    return this.root.getByLabel(label, { exact: true });
  }

  picture(name: string | RegExp) {
    return this.root.getByRole('img', { name });
  }

  /** From the list of patterns to a running session. `cycles` is a change to the default. */
  async start(pattern: string, { cycles = 0, isDark = false } = {}) {
    await this.press(pattern);
    for (let n = 0; n < Math.abs(cycles); n += 1)
      await this.press(cycles < 0 ? 'Fewer cycles' : 'More cycles');
    if (isDark) await this.toggle('Haptic only').click();
    await this.press('Start');
    await expect(this.button('Start')).toBeHidden();
  }

  /** A whole session, of which only the end is watched. */
  async complete(pattern: string, seconds: number, options = {}) {
    await this.start(pattern, options);
    await this.page.clock.fastForward(seconds * 1000);
    await this.shows('Complete');
  }

  async swipeRight() {
    const { x, y, width, height } = await this.root.locator('.screen').boundingBox();
    await this.page.mouse.move(x + width * 0.2, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width * 0.8, y + height / 2, { steps: 6 });
    await this.page.mouse.up();
  }
}

export class App {
  readonly phone: Device;
  readonly watch: Device;
  readonly controls: Device;

  constructor(readonly page: Page) {
    const device = (name: string) =>
      new Device(page.getByRole('region', { name, exact: true }), page);
    [this.phone, this.watch, this.controls] = ['Phone', 'Watch', 'Controls'].map(device);
  }

  async open(time = MORNING) {
    await this.page.clock.install({ time });
    await this.page.goto('/');
    await this.watch.shows('Lulltap');
    await this.phone.shows('Lulltap');
  }

  /** From here on, time passes only when the test says so. */
  async freeze() {
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 10_000);
  }

  wait(seconds: number) {
    return this.page.clock.runFor(seconds * 1000);
  }

  set(name: string, isOn: boolean) {
    return this.controls.root.getByRole('checkbox', { name, exact: true }).setChecked(isOn);
  }

  replay(csv: string) {
    const file = { name: 'heart.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) };
    return this.controls.field('Heart-rate recording').setInputFiles(file);
  }

  async taps() {
    const log = await this.page.getByRole('log', { name: 'Taps' }).innerText();
    return [...log.matchAll(/([\d.]+) (\w+)/g)].map(([, at, kind]) => [Number(at), kind] as const);
  }

  async phaseTaps() {
    return (await this.taps()).filter(([, kind]) => kind !== 'tick');
  }

  async download(button: string) {
    const [file] = await Promise.all([
      this.page.waitForEvent('download'),
      this.phone.press(button),
    ]);
    return readFile(await file.path(), 'utf8');
  }

  async restore(text: string) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.phone.press('Restore from a backup'),
    ]);
    await chooser.setFiles({
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    });
  }
}

/** Every test also fails on an uncaught error, and on any request that leaves the page's own server. */
export const test = base.extend<{ app: App }>({
  app: async ({ page, baseURL }, use) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) faults.push(request.url());
    });
    await use(new App(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
