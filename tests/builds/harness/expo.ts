import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const CHECKOUT = path.resolve(__dirname, '../../..');

export const APPS = {
  ios: { platform: 'ios', device: 'phone', entry: 'index.ts' },
  iosWithoutWorkout: { platform: 'ios', device: 'phone', entry: 'index.ts' },
  android: { platform: 'android', device: 'phone', entry: 'index.ts' },
  wear: { platform: 'android', device: 'wear', entry: 'index.wear.ts' },
} as const;

export type App = keyof typeof APPS;

/** Runs one of Expo's own tools for an app's production variant, and returns what it printed. */
export const runExpoTool = (
  tool: 'cli' | 'autolinking',
  args: string[],
  app: App,
  cwd = CHECKOUT,
  overrides: Record<string, string | undefined> = {},
) => {
  const script = path.join(CHECKOUT, 'node_modules/expo/bin', tool);
  const { status, stdout, stderr } = spawnSync(process.execPath, [script, ...args], {
    cwd,
    encoding: 'utf8',
    maxBuffer: Infinity,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      APP_VARIANT: 'production',
      APP_DEVICE: APPS[app].device,
      APP_WATCH_WORKOUT: app === 'iosWithoutWorkout' ? 'off' : 'on',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...overrides,
    },
  });
  if (status !== 0) throw new Error(`${args.join(' ')} failed for ${app}:\n${stdout}${stderr}`);
  return stdout;
};
