import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuestionProps } from '@src/components/layout/Question';
import { usePhoneRuntime } from '@src/state/useRuntime';

export type FileTask = 'exportCsv' | 'backUp' | 'restore';
type Task = FileTask | 'deleteAll';

interface Report {
  text: string;
  isProblem: boolean;
}

export interface DataTasks {
  running: Task | null;
  fraction: number;
  /** How the last task ended, where there is something to say. */
  report: Report | null;
  wasDeleted: boolean;
  question: QuestionProps | false;
  run: (task: FileTask) => void;
  askToDeleteAll: () => void;
}

/** The tasks that touch all of the user's data, one at a time. */
export const useDataTasks = (): DataTasks => {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.data' });
  const { transfer, services, deleteAllData } = usePhoneRuntime();
  const [fraction, setFraction] = useState(0);
  const [isAsking, setIsAsking] = useState(false);
  // Whole percents, so that a long history does not redraw the screen for every session.
  const onProgress = (done: number): void => setFraction(Math.floor(done * 100) / 100);

  const restore = async (): Promise<Report | null> => {
    const file = await services.files.pick();
    if (!file) return null;
    const result = await transfer.restore(file, onProgress);
    if (!result.isRestored) return { text: t(`refused.${result.cause}`), isProblem: true };
    const count = result.sessionsAdded;
    return {
      text: count === 0 ? t('restoredNothing') : t('restored', { count }),
      isProblem: false,
    };
  };

  const job = useMutation({
    mutationFn: async (task: Task): Promise<Report | null> => {
      setFraction(0);
      if (task === 'restore') return restore();
      if (task === 'deleteAll') await deleteAllData();
      else await services.files.share(await transfer[task](onProgress));
      return null;
    },
  });

  return {
    running: job.isPending ? job.variables : null,
    fraction,
    report: job.isError
      ? { text: t(`failed.${job.variables}`), isProblem: true }
      : (job.data ?? null),
    wasDeleted: job.isSuccess && job.variables === 'deleteAll',
    question: isAsking && {
      title: t('deleteAllTitle'),
      body: t('deleteAllBody'),
      confirmLabel: t('deleteAllConfirm'),
      onConfirm: () => {
        setIsAsking(false);
        job.mutate('deleteAll');
      },
      onCancel: () => setIsAsking(false),
    },
    run: (task) => job.mutate(task),
    askToDeleteAll: () => setIsAsking(true),
  };
};
