import fs from 'node:fs';
import path from 'node:path';

import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';

import { HEALTH_USAGE_TEXTS } from '../../plugins/privacyTexts';
import { type App, runExpoTool } from './harness/expo';
import { prebuild } from './harness/prebuild';

// Xcode's codes for where a copy phase puts its files.
const PRODUCTS_FOLDER = 16;
const PLUGINS_FOLDER = 13;

const targetOf = (name: string, app: App = 'ios') => {
  const { root, plist } = prebuild(app);
  const project = XcodeProject.open(path.join(root, 'ios/Lulltap.xcodeproj/project.pbxproj'));
  const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
  if (!PBXNativeTarget.is(target)) throw new Error(`No target is named ${name}.`);
  const { buildConfigurationList, buildPhases, dependencies } = target.props;
  const configurations = buildConfigurationList.props.buildConfigurations.map(
    ({ props }) => props.buildSettings,
  );
  const settings = target.getDefaultConfiguration().props.buildSettings;
  return {
    settings,
    configurations,
    info: () => plist(`ios/${settings.INFOPLIST_FILE}`),
    entitlements: () => plist(`ios/${settings.CODE_SIGN_ENTITLEMENTS}`),
    buildsFirst: dependencies.map(({ props }) => props.target?.props.name),
    embeds: buildPhases
      .filter(PBXCopyFilesBuildPhase.is)
      .flatMap(({ props }) =>
        props.files.map((file) => [
          file.props.fileRef.props.path,
          props.dstSubfolderSpec,
          props.dstPath,
        ]),
      ),
    files: (target.props.fileSystemSynchronizedGroups ?? []).flatMap(({ props }) => {
      const parent = props.sourceTree === 'SOURCE_ROOT' ? 'ios' : 'targets';
      const folder = path.join(root, parent, props.path ?? '');
      return fs.readdirSync(folder, { recursive: true, encoding: 'utf8' });
    }),
  };
};

describe('the Apple Watch app', () => {
  it('is embedded in the phone app, and is all that the phone app embeds', () => {
    const phone = targetOf('Lulltap');

    expect(phone.embeds).toEqual([
      ['LulltapWatch.app', PRODUCTS_FOLDER, '$(CONTENTS_FOLDER_PATH)/Watch'],
    ]);
    expect(phone.buildsFirst).toEqual(['LulltapWatch']);
  });

  it('is the companion of the phone app, at the same version', () => {
    const { CFBundleShortVersionString, CFBundleVersion } = targetOf('Lulltap').info();
    const { settings } = targetOf('LulltapWatch');

    expect(settings).toMatchObject({
      SDKROOT: 'watchos',
      PRODUCT_BUNDLE_IDENTIFIER: 'app.lulltap.watch',
      INFOPLIST_KEY_WKCompanionAppBundleIdentifier: 'app.lulltap',
      INFOPLIST_KEY_CFBundleDisplayName: 'Lulltap',
      MARKETING_VERSION: CFBundleShortVersionString,
    });
    expect(String(settings.CURRENT_PROJECT_VERSION)).toBe(CFBundleVersion);
  });

  it('may run as a workout or as a mindfulness session', () => {
    const { info, configurations } = targetOf('LulltapWatch');

    expect(info().WKBackgroundModes).toEqual(['mindfulness', 'workout-processing']);
    expect(configurations.map((each) => each.SWIFT_ACTIVE_COMPILATION_CONDITIONS)).toEqual([
      '$(inherited) WORKOUT_MODE',
      '$(inherited) WORKOUT_MODE',
    ]);
  });

  it('has the audio mode, which taps need during a workout', () => {
    expect(targetOf('LulltapWatch').info().UIBackgroundModes).toEqual(['audio']);
  });

  it('has neither the workout modes nor their code with APP_WATCH_WORKOUT=off', () => {
    const { info, configurations } = targetOf('LulltapWatch', 'iosWithoutWorkout');

    expect(info().WKBackgroundModes).toEqual(['mindfulness']);
    expect(info().UIBackgroundModes).toBeUndefined();
    expect(JSON.stringify(configurations)).not.toContain('WORKOUT_MODE');
  });

  it('is entitled to HealthKit and nothing else, and says why in both languages', () => {
    const { info, entitlements } = targetOf('LulltapWatch');
    const portuguese = prebuild('ios').text('ios/Watch/Resources/pt.lproj/InfoPlist.strings');

    expect(entitlements()).toEqual({ 'com.apple.developer.healthkit': true });
    expect(info()).toMatchObject(HEALTH_USAGE_TEXTS.en);
    for (const [key, text] of Object.entries(HEALTH_USAGE_TEXTS.pt)) {
      expect(portuguese).toContain(`"${key}" = "${text}";`);
    }
  });

  it('holds its own code, the link, the font, the usage texts and an icon', () => {
    const { files, info, settings } = targetOf('LulltapWatch');

    expect(info().UIAppFonts).toEqual(['Quicksand_600SemiBold.ttf']);
    expect(files).toEqual(
      expect.arrayContaining([
        'App/LulltapApp.swift',
        'ConnectivitySession.swift',
        'Core/LinkInbox.swift',
        'Quicksand_600SemiBold.ttf',
        'pt.lproj/InfoPlist.strings',
        `Assets.xcassets/${settings.ASSETCATALOG_COMPILER_APPICON_NAME}.appiconset/Contents.json`,
      ]),
    );
  });

  it('has no two Swift files of one name, which Xcode refuses', () => {
    const sources = targetOf('LulltapWatch').files.filter((file) => file.endsWith('.swift'));
    const names = sources.map((file) => path.basename(file));

    expect(names).toEqual([...new Set(names)]);
  });
});

describe('the complication', () => {
  it('is embedded in the watch app', () => {
    const watch = targetOf('LulltapWatch');

    expect(watch.embeds).toEqual([['LulltapComplication.appex', PLUGINS_FOLDER, '']]);
    expect(watch.buildsFirst).toEqual(['LulltapComplication']);
  });

  it('has each text that it names, in both languages', () => {
    const read = (file: string) => prebuild('ios').text(`targets/watchComplication/${file}`);
    const sources = targetOf('LulltapComplication').files.filter((file) => file.endsWith('.swift'));
    const named = sources.flatMap((file) => read(file).match(/(?<=Text\(")[^"]+/g) ?? []);
    const { strings } = JSON.parse(read('Localizable.xcstrings'));

    expect(new Set(named)).toEqual(new Set(Object.keys(strings)));
    for (const key of named) expect(Object.keys(strings[key].localizations)).toEqual(['en', 'pt']);
  });

  it("is a watchOS widget under the watch app's id, with no entitlement", () => {
    const { settings, info } = targetOf('LulltapComplication');

    expect(settings.SDKROOT).toBe('watchos');
    expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe('app.lulltap.watch.complication');
    expect(settings.CODE_SIGN_ENTITLEMENTS).toBeUndefined();
    expect(info().NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });
});

it("links the iPhone's end of the link, and activates it at launch", () => {
  const { modules } = JSON.parse(
    runExpoTool('autolinking', ['resolve', '--platform', 'apple', '--json'], 'ios'),
  );

  expect(modules.find(({ packageName }) => packageName === 'apple-link')).toMatchObject({
    pods: [{ podName: 'AppleLink' }],
    appDelegateSubscribers: ['AppleLinkLaunchSubscriber'],
  });
});
