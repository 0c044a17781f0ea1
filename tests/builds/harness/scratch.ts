import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Makes the folder that holds this run's builds until the process ends. */
export const openScratch = () => {
  const scratch = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'lulltap-builds-')));
  process.env.BUILDS_SCRATCH = scratch;
  process.once('exit', () => fs.rmSync(scratch, { recursive: true, force: true }));
};

/** Returns the named folder, and lets `fill` make it if nothing in this run has. */
export const builtOnce = (name: string, fill: (folder: string) => void) => {
  const scratch = process.env.BUILDS_SCRATCH;
  if (!scratch) throw new Error('Run these checks with `npm run test:builds`.');
  const folder = path.join(scratch, name);
  const marker = `${folder}.done`;
  if (!fs.existsSync(marker)) {
    fs.rmSync(folder, { recursive: true, force: true });
    fs.mkdirSync(folder);
    fill(folder);
    fs.writeFileSync(marker, '');
  }
  return folder;
};
