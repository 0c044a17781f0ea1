import { readFileSync } from 'node:fs';

const read = (path: string) => readFileSync(`modules/apple-link/${path}`, 'utf8');
const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1] ?? '').sort();
const quotedIn = (text: string, line: RegExp) =>
  captures(line.exec(text)?.[0] ?? '', /['"](\w+)['"]/g);
const signatures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, name, args = '']) => `${name}(${args.toLowerCase()})`).sort();

const swift = read('ios/AppleLinkModule.swift');
const declaration = read('appleLink.types.ts');

describe('the AppleLink module and its TypeScript declaration', () => {
  it('go by one name', () => {
    expect(quotedIn(swift, /Name\(.*/)).toEqual(['AppleLink']);
    expect(quotedIn(read('index.ts'), /requireNativeModule<.*/)).toEqual(['AppleLink']);
  });

  it('have the same functions, with the same arguments', () => {
    const declared = signatures(declaration, /(\w+): \((.*)\) => Promise</g);

    expect(declared).toContain('send(text: string)');
    expect(signatures(swift, /AsyncFunction\("(\w+)"\) \{ \((.*?)\)/g)).toEqual(declared);
  });

  it('have the same events, and the module sends each', () => {
    const declared = quotedIn(declaration, /type AppleLinkEvent =.*/);

    expect(declared).toContain('onArrival');
    expect(quotedIn(swift, /Events\(.*/)).toEqual(declared);
    expect(captures(swift, /sendEvent\("(\w+)"/g)).toEqual(declared);
  });

  it('have the same link states', () => {
    const port = readFileSync('src/core/ports/syncChannel.ts', 'utf8');
    const [cases = ''] = captures(
      read('ios/Shared/Core/LinkPeer.swift'),
      /enum Reach.*\s+case (.*)/g,
    );

    expect(cases.split(', ').sort()).toEqual(quotedIn(port, /type LinkState =.*/));
  });

  it('register classes that exist', () => {
    const { apple } = JSON.parse(read('expo-module.config.json'));
    const subscriber = read('ios/AppleLinkLaunchSubscriber.swift');

    expect(captures(swift, /class (\w+): Module/g)).toEqual(apple.modules);
    expect(captures(subscriber, /class (\w+): ExpoAppDelegateSubscriber/g)).toEqual(
      apple.appDelegateSubscribers,
    );
  });
});
