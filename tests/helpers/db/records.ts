import { BUILT_IN, BUILT_IN_PATTERNS } from '@src/core/patterns/builtInPatterns';
import type { Pattern } from '@src/core/patterns/pattern';
import type { PickedFile } from '@src/core/ports/files';
import { closeSession } from '@src/core/session/closeSession';
import { compileTimeline } from '@src/core/timeline/compileTimeline';
import type { JournalEntry } from '@src/db/database.types';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const START_MS = Date.parse('2027-03-31T12:00:00.000Z');

export const ownPattern = (id: string, name = 'Mine'): Pattern => ({
  ...BUILT_IN.calm46,
  id,
  name,
  builtIn: false,
});

/** A session in Greenwich, at its default length, as journalled at its end. */
export const journalEntry = (
  id: string,
  atMs: number,
  pattern = BUILT_IN.sleep478,
): JournalEntry => {
  const startedAt = new Date(atMs).toISOString();
  const plan = {
    pattern,
    cycles: pattern.defaultCycles,
    guidance: 'phasesOnly',
    tapStrength: 'medium',
  } as const;
  const { totalMs } = compileTimeline(plan);
  return {
    session: {
      ...plan,
      id,
      device: 'watch',
      startedAt,
      localDate: startedAt.slice(0, 10),
      utcOffsetMinutes: 0,
      hapticOnly: false,
      bedtimeMode: false,
    },
    snapshot: {
      runId: id,
      status: 'completed',
      activeMs: totalMs,
      elapsedMs: totalMs,
      pauseReason: null,
      stretches: [{ wallStartMs: atMs, activeStartMs: 0, activeEndMs: totalMs }],
      hasHaptics: true,
    },
  };
};

/** Its heart rate falls from 72 to 64 after the first 30 s. */
export const sessionRecord = (id: string, atMs = START_MS - HOUR_MS, pattern?: Pattern) => {
  const { session, snapshot } = journalEntry(id, atMs, pattern);
  const samples = Array.from({ length: Math.floor(snapshot.activeMs / 5000) }, (_, index) => ({
    t: (index * 50 + 13) / 10,
    bpm: index < 6 ? 72 : 64,
  }));
  return closeSession(session, snapshot, samples);
};

/** Three sessions a day up to `START_MS`, earliest first, with ids as long as real ones. */
export const history = (count: number, patterns = BUILT_IN_PATTERNS) =>
  Array.from({ length: count }, (_, index) =>
    sessionRecord(
      String(index).padStart(21, 's'),
      START_MS - (count - index) * 8 * HOUR_MS,
      patterns[index % patterns.length],
    ),
  );

export const pickedFile = (text: string): PickedFile => ({
  name: 'backup.json',
  sizeBytes: Buffer.byteLength(text),
  text: async () => text,
});
