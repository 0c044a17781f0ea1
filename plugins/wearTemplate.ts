/** Throws when Expo's template has changed, where `replace` would quietly build the wrong app. */
export const replaceInTemplate = (text: string, pattern: RegExp, replacement: string): string => {
  if (!pattern.test(text)) throw new Error(`The Android template has no ${pattern.source}.`);
  return text.replace(pattern, replacement);
};
