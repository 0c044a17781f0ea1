import fs from 'node:fs';
import path from 'node:path';

import { bundle } from './harness/bundle';
import { type App, APPS, CHECKOUT } from './harness/expo';

const HERMES_MAGIC = 'c61fbc03c103191f';
const NETWORK_CALL =
  /\bfetch\(|XMLHttpRequest|WebSocket|PushToken|downloadFileAsync|\.upload\(|URLSession|NWConnection|CloudKit|java\.net\.|okhttp3|getDataClient/;

const bundled = (app: App, pattern: RegExp) =>
  bundle(app).sources.filter((file) => pattern.test(file));

const callingNetwork = (files: string[]) =>
  files.filter((file) => NETWORK_CALL.test(fs.readFileSync(path.join(CHECKOUT, file), 'utf8')));

describe.each(['ios', 'android', 'wear'] as const)('the production bundle for %s', (app) => {
  test('is Hermes bytecode of its entry, with nothing from dev/ or tests/', () => {
    expect(bundle(app).bytecode.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC);
    expect(bundle(app).sources).toContain(APPS[app].entry);
    expect(bundled(app, /^(dev|tests|node_modules\/lulltap-dev)\//)).toEqual([]);
  });

  test('has no network call in our own code', () => {
    const own = bundled(app, /^(index|app\/|src\/|modules\/).*\.tsx?$/);
    expect(own).toContain('src/platform/sharedServices.ts');
    expect(callingNetwork(own)).toEqual([]);
  });
});

test('our Swift and Kotlin have no network call', () => {
  const native = ['modules', 'targets']
    .flatMap((folder) =>
      fs
        .readdirSync(path.join(CHECKOUT, folder), { recursive: true, encoding: 'utf8' })
        .map((file) => path.join(folder, file)),
    )
    .filter((file) => /\.(swift|kt)$/.test(file));
  expect(native).not.toEqual([]);
  expect(callingNetwork(native)).toEqual([]);
});

test.each([
  [/react-native-healthkit/, 'ios', 'android'],
  [/^modules\/apple-link/, 'ios', 'android'],
  [/react-native-health-connect/, 'android', 'ios'],
  [/^modules\/lulltap-android/, 'android', 'ios'],
] as const)('%s is bundled for %s and not for %s', (library, own, other) => {
  expect(bundled(own, library)).not.toEqual([]);
  expect(bundled(other, library)).toEqual([]);
});

test.each(['ios', 'android'] as const)('every tone is bundled for %s', (app) => {
  const tones = fs.readdirSync(path.join(CHECKOUT, 'assets/tones'));
  expect(bundled(app, /^assets\/tones\//)).toHaveLength(tones.length);
});
