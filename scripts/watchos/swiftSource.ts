export interface GeneratedFile {
  /** From the repository's root. */
  path: string;
  text: string;
}

type Constant = number | string | readonly number[];

const HEADER =
  '// swift-format-ignore-file\n// Written by `npm run generate:watchos`. Do not edit.';

export const swiftFile = (path: string, declarations: string[]): GeneratedFile => ({
  path,
  text: `${[HEADER, ...declarations].join('\n\n')}\n`,
});

export const block = (opening: string, lines: string[]): string =>
  `${opening} {\n${lines.join('\n').replace(/^(?=.)/gm, '  ')}\n}`;

export const enumeration = (name: string, cases: readonly string[]): string =>
  block(`enum ${name}: String, Codable, CaseIterable`, [`case ${cases.join(', ')}`]);

/** A property of an enumeration, with a value for each case. */
export const lookup = <Case extends string>(
  type: string,
  property: string,
  cases: readonly Case[],
  valueOf: (name: Case) => string | number,
): string =>
  block(`extension ${type}`, [
    block(`var ${property}`, [
      block(
        'switch self',
        cases.map((name) => `case .${name}: ${valueOf(name)}`),
      ),
    ]),
  ]);

// JavaScript has one kind of number, so the unit in a name decides its Swift type.
const annotationOf = (name: string): string => {
  if (name.endsWith('Ms')) return ': Milliseconds';
  return /(Seconds|Hours|Bpm|Kcal)$/.test(name) ? ': Double' : '';
};

export const constants = (name: string, values: Record<string, Constant>): string =>
  block(
    `enum ${name}`,
    Object.entries(values).map(
      ([key, value]) => `static let ${key}${annotationOf(key)} = ${JSON.stringify(value)}`,
    ),
  );
