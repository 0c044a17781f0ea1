import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Spinner } from '@src/components/ui/Loaded';
import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import { NewerStoreError } from '@src/db/errors';

import { useStyles } from './StartupScreen.styles';

interface StartupScreenProps {
  /** Null while the app is still opening. */
  failure: { error: unknown } | null;
  onRetry: () => void;
}

export const StartupScreen = ({ failure, onRetry }: StartupScreenProps): ReactNode => {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      {failure ? (
        <>
          <ThemedText role="heading" variant="title" isCentred>
            {t('startup.title')}
          </ThemedText>
          <ThemedText role="alert" tone="inkSoft" isCentred>
            {t(failure.error instanceof NewerStoreError ? 'startup.newer' : 'startup.storage')}
          </ThemedText>
          <PillButton look="primary" label={t('common.retry')} onPress={onRetry} />
        </>
      ) : (
        <Spinner />
      )}
    </ScrollView>
  );
};
