import { en } from '@src/i18n/en';
import { createFormats } from '@src/i18n/formats';
import { pt } from '@src/i18n/pt';
import { createTranslator, spokenTag } from '@src/i18n/translator';

const blanksIn = (words) =>
  typeof words === 'string'
    ? (words.match(/{{\w+}}/g) ?? []).sort()
    : Object.fromEntries(Object.entries(words).map(([key, value]) => [key, blanksIn(value)]));

test('Portuguese has every English text, with the same blanks', () => {
  expect(blanksIn(pt)).toEqual(blanksIn(en));
});

test.each([
  [['en-US'], null, 'January 7, 2027 | 9:05 PM | 0 sessions'],
  [['en-US'], true, 'January 7, 2027 | 21:05 | 0 sessions'],
  [['en-GB'], null, '7 January 2027 | 21:05 | 0 sessions'],
  [['de-DE', 'pt-BR'], null, '7 de janeiro de 2027 | 21:05 | 0 sessões'],
  [['ja-JP'], true, 'January 7, 2027 | 21:05 | 0 sessions'],
])('a device set to %j, 24-hour clock %s, reads %s', (tags, is24Hour, expected) => {
  const { t } = createTranslator(spokenTag(tags));
  const formats = createFormats(t, spokenTag(tags), is24Hour);
  const parts = [
    formats.longDay('2027-01-07'),
    formats.timeOfDay('21:05'),
    t('units.sessions', { count: 0 }),
  ];
  expect(parts.join(' | ').replace(/\s/g, ' ')).toBe(expected);
});
