import { gardenOf, type Garden } from '@src/core/garden/garden';
import type { FiguresReport } from '@src/core/health/figures';
import { addToTotals, NO_TOTALS } from '@src/core/insights/totals';
import { ladderOf, type Ladder } from '@src/core/ladder/ladder';
import type { Pattern } from '@src/core/patterns/pattern';
import type { SyncChannel } from '@src/core/ports/syncChannel';
import type { CalmRating, Session, SessionRecord } from '@src/core/session/session';
import { DEFAULT_SETTINGS, type Settings } from '@src/core/settings/settings';
import { packSession, unpackSession } from '@src/core/sync/change';
import { changeSchema } from '@src/db/schemas/change';
import { readMessage } from '@src/db/schemas/message';
import { patternSchema } from '@src/db/schemas/records';

import { idle, type World } from '../../helpers/db/device';
import { callCore } from './coreProcess';

interface View {
  garden: Garden;
  ladder: Ladder;
  settings: Partial<Settings>;
  patterns: Pattern[];
  figures: FiguresReport | null;
  changes: unknown[];
  setAsideCount: number;
  waitingCount: number;
}

interface Answer {
  view: View;
  failure: string | null;
  sent: string[];
  timerInMs: number | null;
  writes: number;
}

/** The Swift core in the place of a `Device`: on the same link, in the same fake time, in UTC. */
export class SwiftWatch {
  readonly kind = 'watch';
  skewMs = 0;
  writesLeft = Infinity;
  sent: string[] = [];
  private isInstalled = false;
  private isConnected = true;
  private lastCallMs: number;
  private cancelTimer = () => {};
  private stopListening = () => {};

  constructor(
    private readonly world: World,
    private readonly channel: SyncChannel,
  ) {
    this.lastCallMs = world.time.now;
    channel.onLinkChange((state) => {
      this.isConnected = state === 'connected';
      if (this.isConnected) this.call('syncNow');
    });
  }

  nowMs = () => this.world.time.now + this.skewMs;

  /** An action of RemoteWatch.swift. */
  call = (action: string, fields: object = {}): View => {
    const { time } = this.world;
    const { view, failure, sent, timerInMs, writes } = callCore<Answer>('watch', {
      action: { [action]: fields },
      sinceLastCallMs: time.now - this.lastCallMs,
      wallMs: this.nowMs(),
      isConnected: this.isConnected,
      writesLeft: Number.isFinite(this.writesLeft) ? this.writesLeft : null,
    });
    this.lastCallMs = time.now;
    this.writesLeft -= writes;
    this.cancelTimer();
    if (timerInMs !== null) {
      // Like a `Device`, it wakes once after a long wait, not at each retry within it.
      const timer = time.setTimeout(() => queueMicrotask(() => this.call('wake')), timerInMs);
      this.cancelTimer = () => time.clearTimeout(timer);
    }
    for (const text of sent) {
      this.sent.push(text);
      this.channel.send(text).catch(() => undefined);
    }
    if (failure) throw new Error(failure);
    return view;
  };

  launch = async () => {
    this.stopListening();
    this.call(this.isInstalled ? 'launch' : 'reinstall');
    this.isInstalled = true;
    this.stopListening = this.channel.onMessage(
      async (text) => void this.call('receive', { text }),
    );
    await idle();
  };

  reinstall = () => {
    this.isInstalled = false;
    return this.launch();
  };

  db = {
    sessions: {
      save: async (record: SessionRecord) => this.call('save', { record: packSession(record) }),
      rate: async (session: Session, rating: CalmRating) => this.call('rate', { session, rating }),
    },
    settings: {
      update: async (patch: Partial<Settings>) =>
        Object.entries(patch).forEach(([field, text]) => this.call('set', { field, text })),
    },
    sync: {
      hold: () => {
        this.call('hold');
        return () => this.call('release');
      },
      status: async () => ({ waitingCount: this.call('look').waitingCount, isClearWaiting: false }),
    },
    setAside: { count: async () => this.call('look').setAsideCount },
  };

  /** Also throws if the phone could not read a message in full, or a screen would be stale. */
  contents = async () => {
    await idle();
    for (const text of this.sent.splice(0)) expect(readMessage(text)).toEqual(JSON.parse(text));
    const view = this.call('look');
    const changes = view.changes.map((change) => changeSchema.parse(change));
    const records = changes
      .flatMap((change) =>
        change.type === 'session_upsert' ? [unpackSession(change.payload)] : [],
      )
      .sort((a, b) => Date.parse(a.session.startedAt) - Date.parse(b.session.startedAt));
    const sessions = records.map(({ session }) => session);
    const totals = addToTotals(NO_TOTALS, sessions);
    const settings = changes.reduce(
      (all, change) => (change.type === 'settings' ? { ...all, [change.id]: change.payload } : all),
      DEFAULT_SETTINGS,
    );

    const today = new Date(this.nowMs()).toISOString().slice(0, 10);
    expect(view.garden).toEqual(gardenOf(sessions, today));
    expect(view.ladder).toEqual(ladderOf(totals.ladderDays));
    expect({ ...settings, ...view.settings }).toEqual(settings);
    const patterns = view.patterns.map((pattern) => patternSchema.parse(pattern));
    return { sessions, samples: records.map(({ samples }) => samples), totals, patterns, settings };
  };
}
