import fc from 'fast-check';

import { breathLevels } from '@src/core/patterns/breathLevels';
import { BUILT_IN } from '@src/core/patterns/builtInPatterns';
import { checkDraft, draftOf, patternFromDraft } from '@src/core/patterns/patternDraft';

import { anyPhases, holds } from '../../helpers/arbitraries';

const DRAFT = draftOf(BUILT_IN.calm46, String);
const [INHALE, EXHALE] = DRAFT.phases;
const typing = (seconds) => ({ ...DRAFT, phases: [{ ...INHALE, seconds }, EXHALE] });

test.each([
  ['5,5', 5.5],
  ['5.5', 5.5],
  [' 4 ', 4],
  [',5', 0.5],
  ['20', 20],
  ['4.', 4],
])('"%s" means %d seconds', (typed, seconds) => {
  expect(patternFromDraft(typing(typed), 'id').phases[0].seconds).toBe(seconds);
});

test.each([
  ['0.4', 'outOfRange'],
  ['21', 'outOfRange'],
  ['', 'blank'],
  [' ', 'blank'],
  ['1e1', 'notANumber'],
  ['0x4', 'notANumber'],
  ['-4', 'notANumber'],
  ['1,000', 'notANumber'],
  ['4s', 'notANumber'],
])('"%s" is refused as %s', (typed, fault) => {
  expect(checkDraft(typing(typed)).seconds).toEqual([fault, null]);
  expect(patternFromDraft(typing(typed), 'id')).toBeNull();
});

test.each([
  [{ name: '  ' }, { name: 'blank' }],
  [{ name: 'x'.repeat(41) }, { name: 'tooLong' }],
  [{ phases: [INHALE, INHALE] }, { shape: 'needsBothWays' }],
  [{ phases: [...Array(8).fill(INHALE), EXHALE] }, { shape: 'phaseCount' }],
])('a draft needs a name and 2–8 phases that go both ways (%#)', (patch, fault) => {
  expect(checkDraft({ ...DRAFT, ...patch })).toMatchObject(fault);
  expect(patternFromDraft({ ...DRAFT, ...patch }, 'id')).toBeNull();
});

test('a pattern comes back unchanged from the editor in either language, and can be drawn', () => {
  holds(
    fc.property(anyPhases, fc.constantFrom('en', 'pt-PT'), (phases, tag) => {
      const pattern = { id: 'id', name: 'Mine', phases, defaultCycles: 5, builtIn: false };
      expect(
        patternFromDraft(
          draftOf(pattern, (s) => s.toLocaleString(tag)),
          'id',
        ),
      ).toEqual(pattern);
      const levels = breathLevels(phases);
      expect([Math.min(...levels), Math.max(...levels)]).toEqual([0, 1]);
      expect(levels.at(-1)).toBeCloseTo(levels[0]);
    }),
  );
});
