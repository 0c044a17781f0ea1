import { createContext, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { DeviceLocale } from '@src/core/ports/device';
import { useRequired } from '@src/state/requiredContext';

import { createFormats, type Formats } from './formats';
import { createTranslator, spokenTag } from './translator';

const FormatsContext = createContext<Formats | null>(null);

export const useFormats = (): Formats => useRequired(FormatsContext);

interface LanguageScopeProps {
  locale: DeviceLocale;
  children: ReactNode;
}

export const LanguageScope = ({ locale, children }: LanguageScopeProps): ReactNode => {
  const tag = spokenTag(locale.languageTags);
  const translator = useMemo(() => createTranslator(tag), [tag]);
  const formats = useMemo(
    () => createFormats(translator.t, tag, locale.uses24HourClock),
    [translator, tag, locale.uses24HourClock],
  );
  return (
    <I18nextProvider i18n={translator}>
      <FormatsContext value={formats}>{children}</FormatsContext>
    </I18nextProvider>
  );
};
