import { en } from '@src/i18n/en';
import { appleWatch as enAppleWatch } from '@src/i18n/en/appleWatch';
import { pt } from '@src/i18n/pt';
import { appleWatch as ptAppleWatch } from '@src/i18n/pt/appleWatch';

import { block, swiftFile, type GeneratedFile } from './swiftSource';

interface Tree {
  [key: string]: string | Tree;
}

/** Strings that Swift looks up by a value, which stands at the `*`, and that value's type. */
const FAMILIES = {
  'patterns.*.name': 'String',
  'patterns.*.purpose': 'String',
  'phases.*.name': 'PhaseKind',
  'phases.*.short': 'PhaseKind',
  'home.dayPart.*': 'DayPart',
  'home.rule.*': 'SuggestionRule',
  'garden.stages.*': 'Int',
  'lesson.topics.*.feel': 'LessonTopic',
  'lesson.topics.*.meaning': 'LessonTopic',
  'settings.taps.guidanceLevels.*': 'Guidance',
  'settings.taps.guidanceHints.*': 'Guidance',
};

const flatten = (tree: Tree, prefix = ''): [string, string][] =>
  Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const ENGLISH = new Map(flatten({ ...en, watch: enAppleWatch }));
const PORTUGUESE = new Map(flatten({ ...pt, watch: ptAppleWatch }));
const PLACEHOLDER = /\{\{(\w+)\}\}/g;

/** `home.rule.*` becomes `homeRule`. */
const swiftName = (key: string): string =>
  key.replace(/\.\*|_other$/, '').replace(/[._](.)/g, (_, first: string) => first.toUpperCase());

const bothLanguages = (key: string): string => {
  const literal = (language: Map<string, string>): string =>
    JSON.stringify(language.get(key)).replace(PLACEHOLDER, '\\($1)');
  return `pick(en: ${literal(ENGLISH)}, pt: ${literal(PORTUGUESE)})`;
};

const single = (key: string, english: string): string => {
  const names = new Set(Array.from(english.matchAll(PLACEHOLDER), ([, name = '']) => name));
  if (names.size === 0) return `var ${swiftName(key)}: String { ${bothLanguages(key)} }`;
  const parameters = [...names].map(
    (name) => `${name}: ${name === 'count' ? 'Int' : 'some CustomStringConvertible'}`,
  );
  // In English and in European Portuguese alike, 1 alone is singular.
  const body = key.endsWith('_other')
    ? `count == 1 ? ${bothLanguages(key.replace(/_other$/, '_one'))} : ${bothLanguages(key)}`
    : bothLanguages(key);
  return `func ${swiftName(key)}(${parameters.join(', ')}) -> String { ${body} }`;
};

const family = (pattern: string, type: string): string => {
  const isEnum = type !== 'String' && type !== 'Int';
  const member = new RegExp(`^${pattern.replace('*', '(\\w+)')}$`);
  const cases = [...ENGLISH.keys()].flatMap((key) => {
    const value = member.exec(key)?.[1];
    if (value === undefined) return [];
    const label = isEnum ? `.${value}` : type === 'Int' ? value : `"${value}"`;
    return [`case ${label}: ${bothLanguages(key)}`];
  });
  return block(`func ${swiftName(pattern)}(_ key: ${type}) -> String${isEnum ? '' : '?'}`, [
    block('switch key', isEnum ? cases : [...cases, 'default: nil']),
  ]);
};

const complicationCatalogue = (): string => {
  const unit = (value: string | undefined): object => ({
    stringUnit: { state: 'translated', value },
  });
  const strings = [...ENGLISH]
    .filter(([key]) => key.startsWith('watch.complication.'))
    .map(([key, english]): [string, object] => [
      key,
      {
        extractionState: 'manual',
        localizations: { en: unit(english), pt: unit(PORTUGUESE.get(key)) },
      },
    ]);
  const catalogue = { sourceLanguage: 'en', strings: Object.fromEntries(strings), version: '1.0' };
  return `${JSON.stringify(catalogue, null, 2)}\n`;
};

export const textFiles = (isUsed: (swiftName: string) => boolean): GeneratedFile[] => {
  const file = (
    name: string,
    entries: [string, string][],
    declare: (key: string, value: string) => string,
  ): GeneratedFile => {
    const used = entries.filter(([key]) => isUsed(swiftName(key)));
    const members = used.map(([key, value]) => declare(key, value));
    return swiftFile(`targets/watch/Models/Generated/${name}`, [block('extension Texts', members)]);
  };
  return [
    file('Sentences.swift', [...ENGLISH], single),
    file('Names.swift', Object.entries(FAMILIES), family),
    { path: 'targets/watchComplication/Localizable.xcstrings', text: complicationCatalogue() },
  ];
};
