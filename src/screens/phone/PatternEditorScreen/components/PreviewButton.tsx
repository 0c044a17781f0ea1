import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@src/components/ui/PillButton';
import type { Phase } from '@src/core/patterns/pattern';
import { previewOf } from '@src/core/patterns/preview';
import { useRehearsal } from '@src/state/useRehearsal';
import { useSettings } from '@src/state/useRuntime';

/** Null phases cannot be played yet. */
export const PreviewButton = ({ phases }: { phases: Phase[] | null }): ReactNode => {
  const { t } = useTranslation();
  const { tapStrength } = useSettings();
  const { snapshot, play, stop } = useRehearsal();
  if (snapshot) return <PillButton glyph="square" label={t('editor.stopPreview')} onPress={stop} />;
  return (
    <PillButton
      glyph="radio"
      label={t('editor.preview')}
      isDisabled={phases === null}
      onPress={() => {
        if (phases) play(previewOf(phases, tapStrength));
      }}
    />
  );
};
