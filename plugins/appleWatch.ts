import fs from 'node:fs';

import { PBXFileSystemSynchronizedRootGroup, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { build } from '@bacons/xcode/json';
import { type ConfigPlugin, IOSConfig, withFinalizedMod, withPlugins } from 'expo/config-plugins';

import { WATCH_INFO_PLIST, WATCH_RESOURCES, writeWatchFiles } from './appleWatchFiles';

interface AppleWatchOptions {
  /** Without it the watch app holds no workout code, and tracks no heart rate. */
  hasWorkoutMode: boolean;
}

const WATCH_TARGET = 'LulltapWatch';
const SHARED_LINK_CODE = '../modules/apple-link/ios/Shared';

const addFolder = (project: XcodeProject, target: PBXNativeTarget, path: string): void => {
  const folders = (target.props.fileSystemSynchronizedGroups ??= []);
  if (folders.some((folder) => folder.props.path === path)) return;
  const folder = PBXFileSystemSynchronizedRootGroup.create(project, {
    path,
    sourceTree: 'SOURCE_ROOT',
    explicitFileTypes: {},
    explicitFolders: [],
  });
  folders.push(folder);
  project.rootObject.props.mainGroup.props.children.push(folder);
};

const completeWatchTarget = (projectFile: string, hasWorkoutMode: boolean): void => {
  const project = XcodeProject.open(projectFile);
  const target = project.rootObject.props.targets.find(({ props }) => props.name === WATCH_TARGET);
  if (!target || !PBXNativeTarget.is(target)) {
    throw new Error(`The Xcode project has no target named ${WATCH_TARGET}.`);
  }
  addFolder(project, target, SHARED_LINK_CODE);
  addFolder(project, target, WATCH_RESOURCES);
  target.setBuildSetting('INFOPLIST_FILE', WATCH_INFO_PLIST);
  target.setBuildSetting(
    'SWIFT_ACTIVE_COMPILATION_CONDITIONS',
    hasWorkoutMode ? '$(inherited) WORKOUT_MODE' : '$(inherited)',
  );
  fs.writeFileSync(projectFile, build(project.toJSON()));
};

/** Adds the watch app and its complication, and then what their target configs cannot say. */
const withAppleWatch: ConfigPlugin<AppleWatchOptions> = (config, { hasWorkoutMode }) =>
  withFinalizedMod(withPlugins(config, ['@bacons/apple-targets']), [
    'ios',
    (mod) => {
      const { projectRoot } = mod.modRequest;
      writeWatchFiles(projectRoot, hasWorkoutMode);
      completeWatchTarget(IOSConfig.Paths.getPBXProjectPath(projectRoot), hasWorkoutMode);
      return mod;
    },
  ]);

export default withAppleWatch;
