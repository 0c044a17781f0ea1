import fs from 'node:fs';
import path from 'node:path';

import { type App, APPS, CHECKOUT, runExpoTool } from './expo';
import { builtOnce } from './scratch';

/** An app's production bundle as Hermes bytecode, from the command that a release build runs. */
export const bundle = (app: App) => {
  const folder = builtOnce(`bundle-${app}`, (output) => {
    const options = {
      '--platform': APPS[app].platform,
      '--entry-file': path.join(CHECKOUT, APPS[app].entry),
      '--dev': 'false',
      '--max-workers': '2',
      '--bundle-output': path.join(output, 'main.hbc'),
      '--sourcemap-output': path.join(output, 'main.map'),
    };
    runExpoTool('cli', ['export:embed', '--bytecode', ...Object.entries(options).flat()], app);
  });
  const map: { sources: string[] } = JSON.parse(
    fs.readFileSync(path.join(folder, 'main.map'), 'utf8'),
  );
  return {
    bytecode: fs.readFileSync(path.join(folder, 'main.hbc')),
    /** Every file in the bundle, from the checkout's root: `src/…`, `node_modules/…`. */
    sources: map.sources.map((source) => source.replace(CHECKOUT, '').replace(/^\//, '')),
  };
};
