import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { presentationFiles } from './presentation';
import { ruleFiles } from './rules';

const stale = [...ruleFiles(), ...presentationFiles()].filter(
  ({ path, text }) => !existsSync(path) || readFileSync(path, 'utf8') !== text,
);

for (const { path, text } of stale) {
  if (process.argv.includes('--check')) {
    console.error(`${path} is out of date: run \`npm run generate:watchos\`.`);
    process.exitCode = 1;
  } else {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, text);
    console.log(`Wrote ${path}`);
  }
}
