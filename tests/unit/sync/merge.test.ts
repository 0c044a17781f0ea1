import fc from 'fast-check';

import {
  isLive,
  isTombstone,
  packSession,
  sessionAddress,
  type Change,
} from '@src/core/sync/change';
import {
  acknowledgeRow,
  compareVersions,
  editRow,
  receiveRow,
  restoreRow,
  type Row,
} from '@src/core/sync/merge';

import { sessionRecord } from '../../helpers/db/records';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const record = sessionRecord('a');
const address = sessionAddress(record.session);
const upsert = { ...address, type: 'session_upsert', payload: packSession(record) } as const;
const cleared = { ...address, type: 'cleared' } as const;
const deleted = { ...address, type: 'session_delete' } as const;

const stamps = fc.record({
  generation: fc.nat(2),
  sentAt: fc.nat(3),
  by: fc.constantFrom('phone', 'watch'),
  editId: fc.constantFrom('x', 'y'),
});
const contents = fc.constantFrom(upsert, upsert, cleared, deleted);
const changes = fc
  .tuple(contents, stamps)
  .map(([content, stamp]): Change => ({ ...content, ...stamp }));
const liveChanges = changes.filter(isLive);
const clears = changes.filter(({ type }) => type === 'cleared');

const receiveAll = (all: Change[], start?: Row) =>
  all.reduce((row, change) => receiveRow(row, change, 'peer', 0), start) as Row;

const STAMP = { generation: 0, sentAt: 5, by: 'watch', editId: 'z' } as const;

describe('merging', () => {
  it('ends the same in any order, and with any repeats', () => {
    const orders = fc
      .array(changes, { minLength: 1 })
      .chain((all) =>
        fc.tuple(
          fc.constant(all),
          fc.shuffledSubarray([...all, ...all], { minLength: 2 * all.length }),
        ),
      );
    fc.assert(
      fc.property(orders, ([once, twice]) => {
        expect(receiveAll(twice).change).toEqual(receiveAll(once).change);
      }),
    );
  });

  it('changes nothing when a change arrives again', () => {
    fc.assert(
      fc.property(changes, changes, (own, arrival) => {
        const row = receiveAll([arrival], restoreRow(undefined, own, 0));
        expect(receiveAll([arrival], row)).toBe(row);
      }),
    );
  });

  it('lets the newest edit win, and gives a tie to the phone', () => {
    const onPhone = { ...upsert, ...STAMP, by: 'phone', editId: 'a' } as const;
    expect(compareVersions({ ...upsert, ...STAMP, sentAt: 6 }, onPhone)).toBeGreaterThan(0);
    expect(compareVersions(onPhone, { ...upsert, ...STAMP })).toBeGreaterThan(0);
  });

  it('keeps a deletion through any arrival, edit or restore', () => {
    fc.assert(
      fc.property(changes.filter(isTombstone), changes, (tombstone, other) => {
        const row = receiveAll([tombstone]);
        const edit = { by: 'phone', nowMs: 99, editId: 'e' } as const;
        const after = [
          receiveAll([other], row),
          restoreRow(row, other, 0),
          editRow(row, upsert, edit),
        ];
        expect(after.every(({ change }) => isTombstone(change))).toBe(true);
      }),
    );
  });

  it('stamps an edit later than what it replaces, whatever the clock says', () => {
    const editable = changes.filter((change) => !isTombstone(change));
    fc.assert(
      fc.property(editable, contents, stamps, (old, content, { by, editId, sentAt }) => {
        const { change } = editRow(receiveAll([old]), content, { by, editId, nowMs: sentAt });
        expect(change.sentAt).toBeGreaterThan(old.sentAt);
        expect(compareVersions(change, old)).toBeGreaterThan(0);
      }),
    );
  });

  it('restores over a clear at a higher generation, with its stamp unchanged', () => {
    fc.assert(
      fc.property(clears, liveChanges, (clear, saved) => {
        const { change } = restoreRow(receiveAll([clear]), saved, 99);
        expect(change).toEqual({ ...saved, generation: clear.generation + 1 });
        expect(receiveAll([clear, change, clear]).change).toEqual(change);
      }),
    );
  });

  it('keeps a restore against clears that the phone had never heard of, and sends it again', () => {
    fc.assert(
      fc.property(liveChanges, clears, (saved, clear) => {
        const row = receiveAll([clear], restoreRow(undefined, saved, 0));
        expect(row.heldBy).toBeNull();
        expect(receiveAll([clear, row.change]).change.type).toBe('session_upsert');
      }),
    );
  });

  it('takes no acknowledgement of an earlier version for the current one', () => {
    const old = { ...upsert, ...STAMP };
    const row = editRow(receiveAll([old]), upsert, { by: 'watch', nowMs: 9, editId: 'e' });
    expect(acknowledgeRow(row, old, 'peer').heldBy).toBeNull();
    expect(acknowledgeRow(row, row.change, 'peer').heldBy).toBe('peer');
  });
});
