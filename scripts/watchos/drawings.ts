import { PALETTES, type Palette } from '@src/theme/palette';
import { PLANT_BOX, PLANTS, type PlantShape } from '@src/theme/plants';

import { block, swiftFile, type GeneratedFile } from './swiftSource';

const COLOUR_ROLES = [
  'ground',
  'card',
  'raised',
  'line',
  'ink',
  'inkSoft',
  'accent',
  'onAccent',
  'accentWash',
  'danger',
  'dangerWash',
] as const;

const PATH_STEPS: Record<string, string> = { M: 'move', Q: 'curve', Z: 'close' };

/** "#FF8000" becomes `red: 1.000, green: 0.502, blue: 0.000`. */
const channels = (hex: string): string =>
  ['red', 'green', 'blue']
    .map((name, index) => {
      const value = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16);
      return `${name}: ${(value / 255).toFixed(3)}`;
    })
    .join(', ');

const outline = (path: string): string => {
  const steps = path.split(/ (?=[a-z])/i).map((step) => {
    const [letter = '', ...numbers] = step.split(' ');
    const name = PATH_STEPS[letter];
    if (!name) throw new Error(`The Apple Watch cannot draw "${step}": use M, Q and Z alone.`);
    return numbers.length > 0 ? `.${name}(${numbers.join(', ')})` : `.${name}`;
  });
  return `[${steps.join(', ')}]`;
};

const form = (shape: PlantShape): string => {
  if (shape.type === 'dot') return `.dot(x: ${shape.x}, y: ${shape.y}, radius: ${shape.radius})`;
  if (shape.type === 'fill') return `.fill(${outline(shape.path)})`;
  return `.stroke(${outline(shape.path)}, width: ${shape.width})`;
};

const plants = (): string => {
  const stages = Object.entries(PLANTS);
  const part = (shape: PlantShape): string =>
    `  PlantPart(${channels(PALETTES.watch.plant[shape.colour])}, form: ${form(shape)}),`;
  return block('enum Plants', [
    `static let width: Double = ${PLANT_BOX.width}`,
    `static let height: Double = ${PLANT_BOX.height}`,
    `static let stages = [${stages.map(([stage]) => `stage${stage}`).join(', ')}]`,
    ...stages.flatMap(([stage, shapes]) => [
      `private static let stage${stage}: [PlantPart] = [`,
      ...shapes.map(part),
      ']',
    ]),
  ]);
};

const watchColours = (palette: Palette): [string, string][] => [
  ...COLOUR_ROLES.map((role): [string, string] => [role, palette[role]]),
  ['ring', palette.shades[2]],
];

const palettes = (): string =>
  block('struct Palette', [
    ...watchColours(PALETTES.watch).map(([name]) => `let ${name}: Color`),
    ...(['watch', 'dim'] as const).map((name) => {
      const colours = watchColours(PALETTES[name]).map(
        ([role, hex]) => `  ${role}: Color(${channels(hex)})`,
      );
      return `\nstatic let ${name} = Palette(\n${colours.join(',\n')})`;
    }),
  ]);

export const drawingFiles = (): GeneratedFile[] => [
  swiftFile('targets/watch/Models/Generated/Plants.swift', [plants()]),
  swiftFile('targets/watch/Theme/Generated/Palette.swift', ['import SwiftUI', palettes()]),
  swiftFile('targets/watchComplication/Generated/MarkColours.swift', [
    'import SwiftUI',
    block('enum MarkColours', [
      `static let breath = Color(${channels(PALETTES.watch.accent)})`,
      `static let tap = Color(${channels(PALETTES.watch.plant.gold)})`,
    ]),
  ]),
];
