import Papa from 'papaparse';

import { BUILT_IN_PATTERNS } from '../patterns/builtInPatterns';
import { DRIFT_OFF } from '../patterns/driftOff';
import { localStartMs, type Session } from '../session/session';

type Cell = string | number | boolean | null;

const FORMULA_START = /^(\s*[=+\-@]|[\t\r])/;
const DATE_OR_NUMBER = /^\d[\d\s.,:/-]*$/;

const patternName = ({ customPattern, patternId }: Session): string => {
  const pattern =
    customPattern ?? [...BUILT_IN_PATTERNS, DRIFT_OFF].find(({ id }) => id === patternId);
  const name = pattern?.name ?? patternId;
  // A spreadsheet would turn "4-7-8" into a day in 2008.
  return DATE_OR_NUMBER.test(name) ? `${name} breathing` : name;
};

const localTime = (session: Session): string =>
  new Date(localStartMs(session)).toISOString().slice(11, 19);

const hundredths = (value: number | null): Cell =>
  value === null ? null : Number(value.toFixed(2));

const COLUMNS: Record<string, (session: Session) => Cell> = {
  date: (s) => s.localDate,
  time: localTime,
  pattern: patternName,
  status: (s) => s.status,
  duration_seconds: (s) => hundredths(s.activeSeconds),
  planned_cycles: (s) => s.plannedCycles,
  completed_cycles: (s) => s.completedCycles,
  hr_start_bpm: (s) => hundredths(s.hrStart),
  hr_end_bpm: (s) => hundredths(s.hrEnd),
  hr_change_bpm: (s) => hundredths(s.hrDelta),
  heart_data: (s) => s.heart,
  calm_rating: (s) => s.calmRating,
  haptic_only: (s) => s.hapticOnly,
  bedtime_mode: (s) => s.bedtimeMode,
  device: (s) => s.device,
  started_at_utc: (s) => s.startedAt,
  ended_at_utc: (s) => s.endedAt,
  session_id: (s) => s.id,
};

const lines = (rows: Cell[][]): string =>
  rows.length === 0 ? '' : `${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;

/** The byte order mark tells Excel that the file is UTF-8. */
export const CSV_HEADER = `\uFEFF${lines([Object.keys(COLUMNS)])}`;

export const csvLines = (sessions: Session[]): string =>
  lines(sessions.map((session) => Object.values(COLUMNS).map((cellOf) => cellOf(session))));
