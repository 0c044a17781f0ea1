import { type App, APPS, runExpoTool } from './expo';

/** The packages whose native code is linked into an app, by Expo or by React Native. */
export const linkedPackages = (app: App): string[] => {
  const { platform } = APPS[app];
  const ask = (command: string, target: string) =>
    JSON.parse(runExpoTool('autolinking', [command, '--platform', target, '--json'], app));
  const expo: { modules: { packageName: string }[] } = ask(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const reactNative = Object.keys(ask('react-native-config', platform).dependencies);
  return [...new Set([...expo.modules.map(({ packageName }) => packageName), ...reactNative])];
};
