import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@src/components/layout/Card';
import type { GlyphName } from '@src/components/ui/Glyph';
import { Notice } from '@src/components/ui/Notice';
import { PillButton } from '@src/components/ui/PillButton';
import { ProgressBar } from '@src/components/ui/ProgressBar';
import { ThemedText } from '@src/components/ui/ThemedText';
import { useSyncStatus } from '@src/data/store';

import type { DataTasks, FileTask } from '../useDataTasks';

const FILE_TASKS: [FileTask, GlyphName][] = [
  ['exportCsv', 'file-text'],
  ['backUp', 'upload'],
  ['restore', 'download'],
];

export const DataCard = ({ tasks }: { tasks: DataTasks }): ReactNode => {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.data' });
  const { running, fraction, report, wasDeleted } = tasks;
  const { data: sync } = useSyncStatus();
  const isWaiting = sync?.isClearWaiting && sync.hasPeer;
  const isDisabled = running !== null;

  return (
    <Card title={t('title')}>
      <ThemedText tone="inkSoft">{t('hint')}</ThemedText>
      {FILE_TASKS.map(([task, glyph]) => (
        <PillButton
          key={task}
          glyph={glyph}
          label={t(task)}
          isDisabled={isDisabled}
          onPress={() => tasks.run(task)}
        />
      ))}
      {running && running !== 'deleteAll' && (
        <ProgressBar label={t(`working.${running}`)} fraction={fraction} />
      )}
      {report && <Notice {...report} />}
      {isWaiting ? (
        <Notice text={t('clearWaiting')} />
      ) : (
        wasDeleted && <Notice text={t('deleted')} />
      )}
      <PillButton
        look="danger"
        glyph="trash-2"
        label={t('deleteAll')}
        isDisabled={isDisabled}
        onPress={tasks.askToDeleteAll}
      />
    </Card>
  );
};
