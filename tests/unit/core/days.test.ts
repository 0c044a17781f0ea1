import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';

import { calendarOf, shiftMonth } from '@src/core/calendar/calendar';
import { gardenOf, stageOf } from '@src/core/garden/garden';
import { openSession } from '@src/core/session/closeSession';
import { minutesByDay } from '@src/core/time/dayMinutes';

import { anyDay, holds } from '../../helpers/arbitraries';

const on = (localDate, ...lengths) =>
  lengths.map((activeSeconds) => ({ localDate, activeSeconds }));

test('a plant’s stage follows its minutes', () => {
  expect([0, 1, 4, 5, 9, 10, 19, 20, 300].map(stageOf)).toEqual([0, 1, 1, 2, 2, 3, 3, 4, 4]);
});

test.each([
  [[21], 1],
  [[119], 1],
  [[100, 100], 3],
  [[40.3, 39.9, 39.8], 2],
])('a day of %j seconds has %i minutes', (lengths, minutes) => {
  expect(minutesByDay(on('2027-01-07', ...lengths)).get('2027-01-07')).toBe(minutes);
});

test('the week total sums its own days’ minutes, from Monday', () => {
  const sessions = ['2026-12-27', '2026-12-28', '2027-01-03', '2027-01-04'].flatMap((day) =>
    on(day, 170),
  );
  const { plots, totalMinutes } = gardenOf(sessions, '2027-01-01');
  expect([plots.map(({ minutes }) => minutes), totalMinutes]).toEqual([[2, 0, 0, 0, 0, 0, 2], 4]);
});

test('a garden is seven days in a row from a Monday, today among them', () => {
  holds(
    fc.property(anyDay, (today) => {
      const days = gardenOf([], today).plots.map(({ day }) => day);
      expect(days).toContain(today);
      expect(new Date(days[0]).getUTCDay()).toBe(1);
      expect(days.map((day) => (Date.parse(day) - Date.parse(days[0])) / 86_400_000)).toEqual([
        0, 1, 2, 3, 4, 5, 6,
      ]);
    }),
  );
});

test('a calendar holds each day of its month once, under its weekday', () => {
  holds(
    fc.property(anyDay, (anyOne) => {
      const month = anyOne.slice(0, 7);
      const cells = calendarOf(month, []).weeks.flat();
      const length = (Date.parse(shiftMonth(month, 1)) - Date.parse(month)) / 86_400_000;
      expect(cells.filter(Boolean).map(({ day }) => Number(day.slice(8)))).toEqual(
        Array.from({ length }, (_, n) => n + 1),
      );
      expect(
        cells.filter((cell, index) => cell && new Date(cell.day).getUTCDay() !== (index + 1) % 7),
      ).toEqual([]);
    }),
  );
});

test.each([
  ['America/Los_Angeles', '2027-01-08T06:00:00.000Z', -480],
  ['Europe/London', '2027-01-07T22:00:00.000Z', 0],
])('a 22:00 session in %s keeps its own date and offset', (zone, startedAt, utcOffsetMinutes) => {
  const session = openSession({}, 'id', 'watch', new TZDate(2027, 0, 7, 22, 0, zone));
  expect(session).toMatchObject({ localDate: '2027-01-07', startedAt, utcOffsetMinutes });
});
