import Papa from 'papaparse';

import type { Session } from '@src/core/session/session';
import { CSV_HEADER, csvLines } from '@src/core/transfer/csv';

import { ownPattern, sessionRecord, START_MS } from '../../helpers/db/records';

const { session } = sessionRecord('a');
const rowOf = (one: Session) =>
  Papa.parse<Record<string, string>>(CSV_HEADER + csvLines([one]), { header: true }).data[0];
const cellFor = (name: string) =>
  rowOf(sessionRecord('a', START_MS, ownPattern('p', name)).session).pattern;

describe('the CSV', () => {
  it('writes a negative change as a plain number, and 4-7-8 as no date', () => {
    expect(csvLines([session])).toBe(
      '2027-03-31,11:00:00,4-7-8 breathing,completed,79,4,4,72,64,-8,measured,,false,false,watch,2027-03-31T11:00:00.000Z,2027-03-31T11:01:19.000Z,a\r\n',
    );
  });

  it('gives the time where the session took place', () => {
    expect(rowOf({ ...session, utcOffsetMinutes: -420 }).time).toBe('04:00:00');
  });

  it('writes no negative zero', () => {
    expect(rowOf({ ...session, hrDelta: -1e-9 }).hr_change_bpm).toBe('0');
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '\t=1', '=1\n+2'])(
    'keeps %j as text',
    (name) => {
      expect(cellFor(name)).toBe(`'${name}`);
    },
  );

  it.each(['Slow, "deep"', 'Respiração 🌙', 'Two\nlines'])('keeps %j as it is', (name) => {
    expect(cellFor(name)).toBe(name);
  });
});
