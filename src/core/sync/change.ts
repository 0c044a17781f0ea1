import type { Pattern } from '../patterns/pattern';
import type { DeviceKind, Session, SessionRecord, SessionRef } from '../session/session';
import type { Settings } from '../settings/settings';
import { monthOf } from '../time/days';

export const SETTINGS_SHARD = 'settings';
export const PATTERNS_SHARD = 'patterns';
export const DAYS_PER_SHARD = 8;

/** Names one session, pattern or field of the settings. */
export interface Address {
  /** The records that are stored together. Sessions: "yyyy-MM.0" to "yyyy-MM.3". */
  shard: string;
  id: string;
}

export interface SessionPayload {
  session: Session;
  samples: [t: number, bpm: number][];
}

export type Content =
  | { type: 'session_upsert'; payload: SessionPayload }
  | { type: 'pattern_upsert'; payload: Pattern }
  | { type: 'settings'; payload: Settings[keyof Settings] }
  | { type: 'session_delete' | 'pattern_delete' | 'cleared' };

/** All that is needed to rank a change against another of the same address. */
export interface Version extends Address {
  type: Content['type'];
  generation: number;
  /** Milliseconds since 1970, stamped at the edit. */
  sentAt: number;
  by: DeviceKind;
  /** Parts two edits that two installs stamped alike. */
  editId: string;
}

/** The whole state of one record. It is stored, sent and backed up in this one shape. */
export type Change = Version & Content;

export const isTombstone = ({ type }: Version): boolean =>
  type === 'session_delete' || type === 'pattern_delete';

export const isLive = (version: Version): boolean =>
  version.type !== 'cleared' && !isTombstone(version);

export const versionOf = (change: Change): Version => {
  const { shard, id, type, generation, sentAt, by, editId } = change;
  return { shard, id, type, generation, sentAt, by, editId };
};

export const isSessionShard = (shard: string): boolean =>
  /^\d{4}-(0[1-9]|1[0-2])\.[0-3]$/.test(shard);

export const sessionAddress = ({ id, localDate }: SessionRef): Address => ({
  shard: `${monthOf(localDate)}.${Math.floor((Number(localDate.slice(8)) - 1) / DAYS_PER_SHARD)}`,
  id,
});

export const packSession = ({ session, samples }: SessionRecord): SessionPayload => ({
  session,
  samples: samples.map(({ t, bpm }) => [t, bpm]),
});

export const unpackSession = ({ session, samples }: SessionPayload): SessionRecord => ({
  session,
  samples: samples.map(([t, bpm]) => ({ t, bpm })),
});

export const groupByShard = <T extends Address>(items: T[]): Map<string, T[]> => {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const group = groups.get(item.shard);
    if (group) group.push(item);
    else groups.set(item.shard, [item]);
  }
  return groups;
};
