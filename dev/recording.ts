import { parse } from 'papaparse';

import { HEART_RULES } from '@src/core/heart/heartSummary';
import { SESSION_RULES } from '@src/core/session/session';

export interface Recording {
  name: string;
  /** The rate at 0 s, 5 s, 10 s and so on. */
  bpm: number[];
}

const MAX_BYTES = 10_000_000;

const numberIn = (cell = ''): number => (cell === '' ? NaN : Number(cell.replace(',', '.')));

/** Throws an error that names the cause. */
export const readRecording = async (
  file: Pick<File, 'name' | 'size' | 'text'>,
): Promise<Recording> => {
  if (file.size > MAX_BYTES) throw new Error('The file is over the limit of 10 MB.');
  const lines = (await file.text()).split(/\r\n|\r|\n/);
  const headerAt = lines.findIndex((line) => /seconds/i.test(line) && /bpm/i.test(line));
  const [header = [], ...rows] = parse<string[]>(lines.slice(headerAt).join('\n'), {
    skipEmptyLines: 'greedy',
    transform: (cell) => cell.trim().toLowerCase(),
  }).data;
  const [secondsAt, bpmAt] = [header.indexOf('seconds'), header.indexOf('bpm')];
  if (secondsAt < 0 || bpmAt < 0)
    throw new Error('The file needs the columns “seconds” and “bpm”.');

  const beats = rows
    .map((row) => {
      const beat = { seconds: numberIn(row[secondsAt]), bpm: numberIn(row[bpmAt]) };
      const hasStrayCells = row.slice(header.length).some(Boolean);
      if (Number.isFinite(beat.seconds + beat.bpm) && !hasStrayCells) return beat;
      throw new Error(`The row “${row.join(', ')}” is not a number of seconds and a bpm.`);
    })
    .sort((a, b) => a.seconds - b.seconds);
  const [first, last] = [beats.at(0), beats.at(-1)];
  if (!first || !last) throw new Error('The file has no readings.');

  const every = HEART_RULES.sampleEverySeconds;
  const length = Math.ceil(Math.min(last.seconds, SESSION_RULES.capMs / 1000) / every) + 1;
  const rateAt = (at: number): number =>
    (beats.findLast((beat) => beat.seconds <= at) ?? first).bpm;
  return { name: file.name, bpm: Array.from({ length }, (_, index) => rateAt(index * every)) };
};
