import type { DeviceKind } from '../session/session';
import {
  isLive,
  isTombstone,
  type Address,
  type Change,
  type Content,
  type Version,
} from './change';

/** A change as one device keeps it. Only `change` ever leaves the device. */
export interface Row {
  change: Change;
  /** The install that is known to have saved this change. The outbox is every other row. */
  heldBy: string | null;
  /** By this device's clock. The peer's Delete all clears the rows from before its press. */
  sinceMs: number;
  /** Written or restored on this phone since its last Delete all, so any clear that arrives is older. */
  isPinned: boolean;
}

export interface Edit {
  by: DeviceKind;
  nowMs: number;
  editId: string;
}

/** What fits a 32-bit `Int` and a `Date`. */
export const VERSION_LIMITS = { generation: 2 ** 31 - 1, sentAt: 8.64e15 } as const;

const order = <T>(a: T, b: T): number => Number(a > b) - Number(a < b);

/** Positive when `a` wins. A total order, so devices agree whatever order changes arrive in. */
export const compareVersions = (a: Version, b: Version): number =>
  order(isTombstone(a), isTombstone(b)) ||
  order(a.generation, b.generation) ||
  order(a.type === 'cleared', b.type === 'cleared') ||
  order(a.sentAt, b.sentAt) ||
  order(a.by === 'phone', b.by === 'phone') ||
  order(a.editId, b.editId);

/** The lowest generation at which a live change is not outranked by this one's generation. */
const liveGeneration = ({ type, generation }: Version): number =>
  type === 'cleared' ? Math.min(generation + 1, VERSION_LIMITS.generation) : generation;

export const isWaiting = ({ heldBy }: Row, peerId: string | null): boolean =>
  heldBy === null || heldBy !== peerId;

/** An edit made here. It outranks what it replaces whatever the clock says, unless that is a tombstone. */
export const editRow = (row: Row | undefined, next: Address & Content, edit: Edit): Row => {
  if (row && isTombstone(row.change)) return row;
  const change: Change = {
    ...next,
    generation: row ? liveGeneration(row.change) : 0,
    sentAt: Math.min(Math.max(edit.nowMs, (row?.change.sentAt ?? 0) + 1), VERSION_LIMITS.sentAt),
    by: edit.by,
    editId: edit.editId,
  };
  const isPinned = edit.by === 'phone' && isLive(change);
  return { change, heldBy: null, sinceMs: edit.nowMs, isPinned };
};

export const acknowledgeRow = (row: Row, saved: Version, peerId: string): Row =>
  row.heldBy !== peerId && compareVersions(row.change, saved) === 0
    ? { ...row, heldBy: peerId }
    : row;

// A new phone cannot know the generations that the watch has reached until it hears of them.
const liftPinned = (row: Row, rival: Version): Row => {
  const generation = liveGeneration(rival);
  if (!row.isPinned || generation <= row.change.generation) return row;
  return { ...row, change: { ...row.change, generation }, heldBy: null };
};

/** A change from the peer. Returns the same row if it brings nothing new. */
export const receiveRow = (
  row: Row | undefined,
  change: Change,
  peerId: string,
  nowMs: number,
): Row => {
  const own = row && liftPinned(row, change);
  if (own && compareVersions(own.change, change) >= 0) return acknowledgeRow(own, change, peerId);
  const isPinned = own !== undefined && own.isPinned && isLive(change);
  return { change, heldBy: peerId, sinceMs: nowMs, isPinned };
};

/** A change from a backup. It keeps its stamp, so it undoes a clear but no newer edit or deletion. */
export const restoreRow = (row: Row | undefined, saved: Change, nowMs: number): Row => {
  const change = row ? { ...saved, generation: liveGeneration(row.change) } : saved;
  if (!row || compareVersions(change, row.change) > 0) {
    return { change, heldBy: null, sinceMs: nowMs, isPinned: isLive(change) };
  }
  return row.isPinned || !isLive(row.change) ? row : { ...row, isPinned: true };
};
