import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import which from 'which';

import { SCENARIOS } from './scenarios';
import { scriptOf, traceOf } from './vectors';

const CORE = 'modules/lulltap-android/android/src/main/java/app/lulltap/core';
const TESTS = 'tests/wear/kotlin';
const ALL_KOTLIN = [
  'modules/lulltap-android/android/src',
  'modules/lulltap-wear/android/src',
  TESTS,
];
// The Android build compiles with React Native's Kotlin, which is older than the one on PATH.
const AS_IN_GRADLE = ['-language-version', '2.1', '-api-version', '2.1'];

const run = (tool: string, args: string[], input?: string) => {
  const found = which.sync(tool, { nothrow: true });
  if (!found) throw new Error(`${tool} is not on PATH. docs/wear-os.md says what this test needs.`);
  const result = spawnSync(found, args, { input, encoding: 'utf8', maxBuffer: Infinity });
  if (result.status !== 0) throw new Error(`${tool} failed:\n${result.stdout}${result.stderr}`);
  return result.stdout.trim();
};

const check = async (scratch: string) => {
  const classes = path.join(scratch, 'classes');
  const runKotlin = (main: string, input?: string) =>
    run('kotlin', [`-Djava.io.tmpdir=${scratch}`, '-cp', classes, main], input);

  run('kotlinc', [CORE, TESTS, ...AS_IN_GRADLE, '-Werror', '-d', classes]);
  console.log(runKotlin('TestsKt'));

  const scripts = SCENARIOS.map(({ steps }) => scriptOf(steps));
  const traces = runKotlin('ReplayKt', scripts.join('\n')).split('\n');
  for (const [index, { name, steps }] of SCENARIOS.entries()) {
    const trace = JSON.parse(traces[index] ?? 'null');
    assert.deepEqual({ [name]: trace }, { [name]: await traceOf(steps) });
  }
  console.log(`✓ Kotlin and TypeScript play ${SCENARIOS.length} scenarios alike`);

  run('ktfmt', ['--google-style', '--dry-run', '--set-exit-if-changed', ...ALL_KOTLIN]);
  console.log('✓ all Kotlin parses and is formatted');
};

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'lulltap-wear-'));
check(scratch)
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  })
  .finally(() => fs.rmSync(scratch, { recursive: true }));
