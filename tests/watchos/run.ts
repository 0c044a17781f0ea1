import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const run = (title: string, command: string, ...args: string[]): void => {
  console.log(`\n${title}`);
  const { status, error } = spawnSync(command, args, { stdio: 'inherit' });
  if (error) console.error(`These tests need \`${command}\` on PATH (${error.message}).`);
  if (status !== 0) process.exit(status ?? 1);
};

const sources = ['targets', 'modules', 'tests'].flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.swift'))
    .map((name) => join(folder, name)),
);

run('Generated files', 'tsx', 'scripts/watchos/generate.ts', '--check');
run('Syntax', 'swift', '-frontend', '-parse', '-swift-version', '5', ...sources);
run('Format', 'swift', 'format', 'lint', '--strict', '--parallel', 'Package.swift', ...sources);
run('Swift tests', 'swift', 'test');
run('Swift against TypeScript', 'jest', '--config', 'tests/watchos/agreement/jest.config.js');
