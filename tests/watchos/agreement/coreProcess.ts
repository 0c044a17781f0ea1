import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdtempSync, openSync, readSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Named pipes can be read without the event loop, so fake time stands still during a call.
const folder = mkdtempSync(join(tmpdir(), 'lulltap-core-'));
const pipes = [join(folder, 'requests'), join(folder, 'answers')] as const;
execFileSync('mkfifo', pipes);
const childEnds = pipes.map((pipe) => openSync(pipe, 'r+'));
const [input, requests, answers] = [
  openSync(pipes[0], 'r'),
  openSync(pipes[0], 'w'),
  openSync(pipes[1], 'r'),
];
const core = spawn('swift', ['run', '--skip-build', 'CoreProcess'], {
  stdio: [input, childEnds[1], 'inherit'],
});
const exit = once(core, 'exit');
[input, ...childEnds].forEach(closeSync);
rmSync(folder, { recursive: true });

afterAll(async () => {
  [requests, answers].forEach(closeSync);
  await exit;
});

const readLine = (): string => {
  const chunks: Buffer[] = [];
  while (!chunks.at(-1)?.includes('\n')) {
    const chunk = Buffer.allocUnsafe(65_536);
    const size = readSync(answers, chunk);
    if (size === 0) throw new Error('The Swift core has stopped.');
    chunks.push(chunk.subarray(0, size));
  }
  return Buffer.concat(chunks).toString();
};

/** Calls the real Swift core, as CoreProcess.swift describes. */
export const callCore = <Answer>(kind: 'rule' | 'watch', call: object): Answer => {
  writeFileSync(requests, `${JSON.stringify({ [kind]: { call } })}\n`);
  return JSON.parse(readLine());
};
