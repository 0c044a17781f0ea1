import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@src/components/ui/Notice';
import { PillButton } from '@src/components/ui/PillButton';

interface SystemSettingsButtonProps {
  label: string;
  open: () => Promise<void>;
}

export const SystemSettingsButton = ({ label, open }: SystemSettingsButtonProps): ReactNode => {
  const { t } = useTranslation();
  const opening = useMutation({ mutationFn: () => open() });
  return (
    <>
      <PillButton glyph="external-link" label={label} onPress={() => opening.mutate()} />
      {opening.isError && <Notice isProblem text={t('settings.openSystemFailed')} />}
    </>
  );
};
