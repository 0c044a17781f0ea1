import type { Unsubscribe } from '@src/core/events/emitter';
import type { FiguresReport } from '@src/core/health/figures';
import type { HistoryTotals } from '@src/core/insights/totals';
import type { Pattern } from '@src/core/patterns/pattern';
import type { Clock } from '@src/core/ports/clock';
import type { PlayerSnapshot } from '@src/core/ports/cuePlayer';
import type { KeyValueStore } from '@src/core/ports/keyValueStore';
import type { LinkState, SyncChannel } from '@src/core/ports/syncChannel';
import type { OpenSession } from '@src/core/session/closeSession';
import type {
  CalmRating,
  DeviceKind,
  Session,
  SessionRecord,
  SessionRef,
} from '@src/core/session/session';
import type { Settings } from '@src/core/settings/settings';
import type { MonthKey } from '@src/core/time/days';

export interface DatabaseOptions {
  device: DeviceKind;
  storage: KeyValueStore;
  clock: Clock;
  channel: SyncChannel;
  newId: () => string;
}

export interface SessionService {
  /** Saving an id that is already stored, or was deleted, changes nothing. */
  save: (record: SessionRecord) => Promise<void>;
  rate: (ref: SessionRef, rating: CalmRating | null) => Promise<void>;
  remove: (ref: SessionRef) => Promise<void>;
  get: (ref: SessionRef) => Promise<SessionRecord | null>;
  /** Earliest first. */
  inMonth: (month: MonthKey) => Promise<Session[]>;
  /** The months that hold a session, earliest first. */
  months: () => Promise<MonthKey[]>;
  totals: () => Promise<HistoryTotals>;
}

/** The user's own patterns. */
export interface PatternService {
  list: () => Promise<Pattern[]>;
  save: (pattern: Pattern) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

export interface SettingsService {
  /** Read when the database opens, and kept up to date. The same object until it changes. */
  current: () => Settings;
  update: (patch: Partial<Settings>) => Promise<void>;
}

export interface JournalEntry {
  session: OpenSession;
  snapshot: PlayerSnapshot;
}

/** Sessions that have started and are not saved yet. */
export interface JournalService {
  list: () => Promise<JournalEntry[]>;
  put: (entry: JournalEntry) => Promise<void>;
  remove: (sessionId: string) => Promise<void>;
}

/** Stored values that could not be read. They are kept until Delete all data. */
export interface SetAsideService {
  /** How many the user has not acknowledged. */
  count: () => Promise<number>;
  acknowledge: () => Promise<void>;
}

export interface SyncStatus {
  link: LinkState;
  lastSyncAt: string | null;
  /** The user's changes that the peer has not acknowledged. */
  waitingCount: number;
  /** Delete all data has not been acknowledged. */
  isClearWaiting: boolean;
}

export interface SyncService {
  /** Listens, and sends what is waiting, until the returned function is called. */
  start: () => Unsubscribe;
  /** Nothing is sent, and no retry wakes the device, until the returned function is called. */
  hold: () => () => void;
  /** Sends what is waiting and asks the peer to do the same. Never rejects. */
  syncNow: () => Promise<void>;
  status: () => Promise<SyncStatus>;
  /** Unlike `status`, it asks nothing of the link. */
  lastSyncAt: () => string | null;
  /** Best effort, and never stored on the phone. */
  sendFigures: (report: FiguresReport) => Promise<void>;
  peerFigures: () => Promise<FiguresReport | null>;
}

/** `cleared`: Delete all data has been applied here, whichever device it began on. */
export type ChangeTopic =
  'sessions' | 'patterns' | 'settings' | 'sync' | 'figures' | 'setAside' | 'cleared';

/** One device's data. A write that fails is retried once, and then rejects. */
export interface Database {
  sessions: SessionService;
  patterns: PatternService;
  settings: SettingsService;
  journal: JournalService;
  sync: SyncService;
  setAside: SetAsideService;
  deleteAll: () => Promise<void>;
  subscribe: (listener: (topic: ChangeTopic) => void) => Unsubscribe;
}
