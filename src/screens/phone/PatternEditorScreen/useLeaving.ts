import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuestionProps } from '@src/components/layout/Question';

interface Leaving {
  /** Leaves without asking. */
  leave: () => void;
  question: QuestionProps | false;
}

/** Any way back asks first while there are changes to lose. */
export const useLeaving = (isChanged: boolean): Leaving => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [state, setState] = useState<'staying' | 'asking' | 'leaving'>('staying');
  const leave = (): void => setState('leaving');

  usePreventRemove(isChanged && state !== 'leaving', () => setState('asking'));
  useEffect(() => {
    if (state === 'leaving') navigation.goBack();
  }, [navigation, state]);

  return {
    leave,
    question: state === 'asking' && {
      title: t('editor.discardTitle'),
      body: t('editor.discardBody'),
      confirmLabel: t('editor.discard'),
      onConfirm: leave,
      onCancel: () => setState('staying'),
    },
  };
};
