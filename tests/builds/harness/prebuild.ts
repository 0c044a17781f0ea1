import fs from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { type App, APPS, CHECKOUT, runExpoTool } from './expo';
import { builtOnce } from './scratch';

const NOT_COPIED = /^(\..*|node_modules|ios|android|dist|docs|tests|test-results)$/;

// Prebuild writes beside its input, into package.json and targets/ too, so it gets a copy.
const copyCheckout = (folder: string) => {
  for (const name of fs.readdirSync(CHECKOUT).filter((entry) => !NOT_COPIED.test(entry))) {
    fs.cpSync(path.join(CHECKOUT, name), path.join(folder, name), { recursive: true });
  }
  const modules = path.join(CHECKOUT, 'node_modules');
  fs.symlinkSync(modules, path.join(folder, 'node_modules'), 'junction');
};

/** An app's generated native project. Paths start at the project's root: `ios/…`, `android/…`. */
export const prebuild = (app: App) => {
  const root = builtOnce(`prebuild-${app}`, (folder) => {
    copyCheckout(folder);
    runExpoTool('cli', ['prebuild', '--no-install', '--platform', APPS[app].platform], app, folder);
  });
  const text = (file: string) => fs.readFileSync(path.join(root, file), 'utf8');
  return {
    root,
    text,
    plist: (file: string): Record<string, unknown> => plist.parse(text(file)),
    manifest: (sourceSet = 'main') =>
      AndroidConfig.Manifest.readAndroidManifestAsync(
        path.join(root, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
      ),
  };
};
