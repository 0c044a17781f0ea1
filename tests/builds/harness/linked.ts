import { type App, APPS, runExpoTool } from './expo';
import { prebuild } from './prebuild';

/** The exclusions that Gradle would hand to autolinking. */
const gradleOptions = (app: App): string[] => {
  const settings = prebuild(app).text('android/settings.gradle');
  return ['--exclude', ...JSON.parse(/expoAutolinking\.exclude = (.*)/.exec(settings)![1]!)];
};

/** The packages whose native code is linked into an app, by Expo or by React Native. */
export const linkedPackages = (app: App): string[] => {
  const { platform } = APPS[app];
  const options = ['--json', ...(platform === 'android' ? gradleOptions(app) : [])];
  const ask = (command: string, target: string) =>
    JSON.parse(runExpoTool('autolinking', [command, '--platform', target, ...options], app));
  const expo: { modules: { packageName: string }[] } = ask(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const reactNative = Object.keys(ask('react-native-config', platform).dependencies);
  return [...new Set([...expo.modules.map(({ packageName }) => packageName), ...reactNative])];
};
