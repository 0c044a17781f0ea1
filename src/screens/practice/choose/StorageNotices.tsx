import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@src/components/ui/Notice';
import { useSetAsideCount, useWrite } from '@src/data/store';
import { failedIds } from '@src/state/outcomes';
import { useRuntime } from '@src/state/useRuntime';

export const StorageNotices = (): ReactNode => {
  const { t } = useTranslation();
  const { outcomes } = useRuntime();
  const unsavedCount = useStore(outcomes.store, (state) => failedIds(state).length);
  const setAsideCount = useSetAsideCount();
  const write = useWrite();
  return (
    <>
      {unsavedCount > 0 && (
        <Notice
          isProblem
          text={t('home.unsaved', { count: unsavedCount })}
          action={{ label: t('common.retry'), onPress: outcomes.retryFailed }}
        />
      )}
      {setAsideCount > 0 && (
        <Notice
          isProblem
          text={t('common.setAside', { count: setAsideCount })}
          action={{
            label: t('common.done'),
            onPress: () => write.mutate((db) => db.setAside.acknowledge()),
          }}
        />
      )}
    </>
  );
};
