import fc from 'fast-check';

import { DEFAULT_SETTINGS } from '@src/core/settings/settings';
import { packSession, sessionAddress, versionOf, type Change } from '@src/core/sync/change';
import {
  acknowledgeRow,
  editRow,
  receiveRow,
  VERSION_LIMITS,
  type Row,
} from '@src/core/sync/merge';
import { readMessage } from '@src/db/schemas/message';

import { ownPattern, sessionRecord, START_MS } from '../../helpers/db/records';
import * as any from './inputs';
import { agree } from './vectors';

const PATTERN = ownPattern('mine');
const ADDRESS = { shard: 'patterns', id: PATTERN.id };
const UPSERT = { type: 'pattern_upsert', payload: PATTERN } as const;

const nowMs = any.oneOf([START_MS - 1, START_MS, START_MS + 5]);
const from = any.oneOf(['old', 'new']);
const change = fc
  .tuple(
    any.oneOf([UPSERT, UPSERT, { type: 'cleared' }, { type: 'pattern_delete' }]),
    fc.record({
      generation: any.oneOf([0, 0, 0, 1, VERSION_LIMITS.generation]),
      sentAt: any.oneOf([START_MS, START_MS, START_MS + 1, VERSION_LIMITS.sentAt]),
      by: any.oneOf(['phone', 'watch']),
      editId: any.oneOf(['a', 'B']),
    }),
  )
  .map(([content, stamp]): Change => ({ ...ADDRESS, ...content, ...stamp }));

const mergeStep = (stored: Change) => {
  const rival = fc.oneof(change, change, change, fc.constant(stored));
  return fc.oneof(
    fc.record({ edit: fc.record({ pattern: any.oneOf([PATTERN, null]), nowMs }) }),
    { weight: 3, arbitrary: fc.record({ receive: fc.record({ change: rival, from, nowMs }) }) },
    fc.record({ acknowledge: fc.record({ version: rival.map(versionOf), from }) }),
  );
};

agree('merging', {
  call: 'merge',
  count: 1500,
  input: change.chain((stored) =>
    fc.record({
      row: fc.option(
        fc
          .option(from)
          .map((heldBy): Row => ({ change: stored, heldBy, sinceMs: 1, isPinned: false })),
        { nil: undefined },
      ),
      step: mergeStep(stored),
    }),
  ),
  answer: ({ row, step }) => {
    let after: Row | undefined;
    if ('edit' in step) {
      const content = step.edit.pattern ? UPSERT : ({ type: 'cleared' } as const);
      after = editRow(
        row,
        { ...ADDRESS, ...content },
        { ...step.edit, by: 'watch', editId: 'new' },
      );
    } else if ('receive' in step) {
      after = receiveRow(row, step.receive.change, step.receive.from, step.receive.nowMs);
    } else {
      after = row && acknowledgeRow(row, step.acknowledge.version, step.acknowledge.from);
    }
    return after && { change: after.change, heldBy: after.heldBy, sinceMs: after.sinceMs };
  },
  reaches: ['"generation":2,', `"sentAt":${START_MS + 2}`, 'pattern_delete'],
});

const STAMP = { generation: 0, sentAt: START_MS, by: 'phone', editId: 'e' };
const RECORD = sessionRecord('s', START_MS, { ...PATTERN, defaultCycles: 1 });
const SESSION = { ...STAMP, ...sessionAddress(RECORD.session) };
const carrying = (...changes: object[]) => ({ type: 'changes', changes });

const body = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.constant(
      carrying({ ...SESSION, type: 'session_upsert', payload: packSession(RECORD) }),
    ),
  },
  fc.constant(carrying({ ...STAMP, ...ADDRESS, ...UPSERT })),
  any
    .oneOf(['session_delete', 'pattern_delete', 'cleared'])
    .map((type) => carrying({ ...SESSION, type }, { ...STAMP, ...ADDRESS, type })),
  any.oneOf([
    { type: 'hello' },
    { type: 'ack', messageId: 'm', saved: [{ ...SESSION, type: 'cleared' }] },
    { type: 'clear', clearId: 'c', beforeMs: START_MS },
  ]),
);

// prettier-ignore
const oddValue = any.oneOf<unknown>([
  undefined, null, true, false, [], {}, [1, 2, 3],
  -1441, -1, 0, 0.4, 0.5, 1, 2, 6, 20.5, 29, 41, 221, 1001, 3601, 7201, 2 ** 31, 9e15, 1e300,
  '', ' ', 'a b', 'é', '../format', 'x'.repeat(65), '🌙'.repeat(201), 'x'.repeat(48_000),
  '06:00', '24:00', '9:00', '+9:00', '23:59', 'fading', 'soft', 'dark', 'running', 'watch', 'cleared',
  'patterns', 'settings', '2027-13.0', '2027-03.4', '2027-03.0', '2027-02-30', '2027-03-30', '2027-3-31',
  '2027-03-31T25:00:00.000Z', '2027-03-31T12:00:00.001Z', '2027-02-30T12:00:00.000Z',
]);

const pathsIn = (value: unknown): string[][] =>
  Object.entries(value && typeof value === 'object' ? value : {}).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);

const replaced = (value: unknown, [key, ...rest]: string[], next: unknown): unknown => {
  if (key === undefined) return next;
  const copy = structuredClone(value) as Record<string, unknown>;
  return Object.assign(copy, { [key]: replaced(copy[key], rest, next) });
};

const enveloped = (fields: object) => ({
  format: 1,
  id: 'm',
  from: 'p',
  to: null,
  clockMs: START_MS,
  ...fields,
});

const damagedMessage = body
  .map(enveloped)
  .chain((message) =>
    fc.tuple(any.oneOf(pathsIn(message)), oddValue).map((edit) => replaced(message, ...edit)),
  );

const oddSettings = oddValue.map((payload) =>
  enveloped(
    carrying(
      ...[...Object.keys(DEFAULT_SETTINGS), 'unknown'].map((id) => ({
        ...STAMP,
        shard: 'settings',
        type: 'settings',
        id,
        payload,
      })),
    ),
  ),
);

agree('which messages and changes are refused', {
  call: 'message',
  count: 6000,
  input: fc
    .oneof({ weight: 15, arbitrary: damagedMessage }, oddSettings)
    .map((message) => ({ text: JSON.stringify(message) })),
  answer: ({ text }) => {
    const message = readMessage(text);
    return {
      isRead: message !== null,
      changes: message?.type === 'changes' ? message.changes : [],
    };
  },
  reaches: [
    '"isRead":false',
    'session_upsert',
    'pattern_delete',
    '"payload":"23:59"',
    '"payload":"dark"',
  ],
});
