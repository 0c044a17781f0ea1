import fs from 'node:fs';
import path from 'node:path';

import { HEALTH_TIMEOUT_MS } from '@src/core/health/healthReader';
import { BACKGROUND_TASK, WAKE_REASONS } from '@src/platform/android/backgroundTask';
import { heartPermissionFor } from '@src/platform/android/wearHealth';

const SHARED = 'modules/lulltap-android';
const WEAR = 'modules/lulltap-wear';

const read = (...parts: string[]) => fs.readFileSync(path.join(...parts), 'utf8');
const kotlin = (folder: string, className: string) =>
  read(folder, 'android/src/main/java', `${className.replaceAll('.', '/')}.kt`);
const manifest = (folder: string) => read(folder, 'android/src/main/AndroidManifest.xml');
const all = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, first = '']) => first).sort();
const declared = (folder: string, name: string) =>
  new RegExp(`^export interface ${name}\\b.*?^}$`, 'ms').exec(read(folder, 'index.ts'))?.[0] ?? '';

const KOTLIN_TYPES: Record<string, string> = { string: 'String', PauseReason: 'String' };

const declaredFunctions = (text: string) =>
  [...text.matchAll(/^ {2}(?!on[A-Z])(\w+): \((.*)\) => (Promise)?/gm)].map(
    ([, name, args = '', promise]) => {
      const typed = args.replace(
        /: (\w+)/g,
        (_, type) => `: ${KOTLIN_TYPES[type] ?? `${type}Record`}`,
      );
      return `${promise ? 'Async' : ''}Function ${name}(${typed})`;
    },
  );

const definedFunctions = (text: string) =>
  [...text.matchAll(/(\w*Function)\("(\w+)"\)[^{]*\{\s*(?:([\w:, ]*?) ->)?/g)].map(
    ([, kind, name, args = '']) => `${kind} ${name}(${args.replace(', promise: Promise', '')})`,
  );

describe.each([SHARED, WEAR])('%s', (folder) => {
  const classNames: string[] = JSON.parse(read(folder, 'expo-module.config.json')).android.modules;
  const modules = classNames.map((className) => {
    const source = kotlin(folder, className);
    const [name = ''] = all(source, /\bName\("(\w+)"\)/g);
    return { name, source, declaration: declared(folder, name) };
  });

  it('registers the modules that TypeScript requires', () => {
    const required = all(read(folder, 'index.ts'), /requireNativeModule<(\w+)>\('\1'\)/g);

    expect(modules.map(({ name }) => name).sort()).toEqual(required);
  });

  it.each(modules)(
    '$name defines the declared functions and arguments',
    ({ source, declaration }) => {
      expect(declaredFunctions(declaration)).not.toEqual([]);
      expect(definedFunctions(source).sort()).toEqual(declaredFunctions(declaration).sort());
    },
  );

  it.each(modules)('$name lists and sends the declared events', ({ source, declaration }) => {
    const events = all(declaration, /\b(on[A-Z]\w+):/g);

    expect(all(/Events\(.*/.exec(source)?.[0] ?? '', /"(\w+)"/g)).toEqual(events);
    expect(all(source, /sendEvent\("(\w+)"/g)).toEqual(events);
  });

  it('has a class for each component of its manifest', () => {
    const components = all(manifest(folder), /android:name="(app\.lulltap\.[\w.]+)"/g);

    expect(components).toHaveLength(2);
    for (const name of components) {
      expect(kotlin(folder, name)).toContain(`\nclass ${name.split('.').at(-1)} :`);
    }
  });
});

it.each(['Waveform', 'ServiceCue', 'ServiceRun', 'NotificationTexts'])(
  'Kotlin reads every field of %s',
  (name) => {
    const records = kotlin(SHARED, 'app.lulltap.shared.player.Records');
    const [record = ''] = all(records, new RegExp(`class ${name}Record\\((.*?)\\) : Record`, 'gs'));

    expect(record).not.toBe('');
    expect(all(record, /@Field val (\w+)/g)).toEqual(all(declared(SHARED, name), /^ {2}(\w+):/gm));
  },
);

it('every record has the empty constructor that lets Expo build it without searching', () => {
  const records = kotlin(SHARED, 'app.lulltap.shared.player.Records');

  expect(all(records, /@Field val (\w+): \S+ = /g)).toEqual(all(records, /@Field val (\w+)/g));
});

it('Kotlin starts the task that TypeScript registers, for reasons that it knows', () => {
  const worker = kotlin(SHARED, 'app.lulltap.shared.SaveAndSendWorker');

  expect(all(worker, /val TASK = "(\w+)"/g)).toEqual([BACKGROUND_TASK]);
  expect(all(worker, /^ {2}[A-Z_]+\("(\w+)"\)/gm)).toEqual([...WAKE_REASONS].sort());
});

it("the phone's service outlasts a run by as long as reading its heart rate may take", () => {
  const service = kotlin(SHARED, 'app.lulltap.shared.player.SessionService');
  const [stayMs = ''] = all(service, /val HEALTH_READ_MS = ([\d_]+)/g);

  expect(Number(stayMs.replaceAll('_', ''))).toBe(HEALTH_TIMEOUT_MS);
});

it('the listener is registered for the path that messages are sent to', () => {
  const [sentTo] = all(kotlin(SHARED, 'app.lulltap.shared.link.Link'), /val PATH = "(.+)"/g);

  expect(manifest(SHARED)).toContain(`android:path="${sentTo}"`);
});

it('the watch declares each heart-rate permission that it asks for', () => {
  const permissions = all(manifest(WEAR), /<uses-permission android:name="(.+?)"/g);

  expect(permissions).toEqual([35, 36].map(heartPermissionFor));
});
