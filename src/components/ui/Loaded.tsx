import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@src/theme/ThemeScope';

import { Notice } from './Notice';

export const Spinner = (): ReactNode => {
  const { t } = useTranslation();
  const { palette } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={palette.accent}
      style={styles.spinner}
    />
  );
};

interface LoadedProps<T> {
  query: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}

/** The loading and failed states of whatever is read from storage. */
export const Loaded = <T,>({ query, children }: LoadedProps<T>): ReactNode => {
  const { t } = useTranslation();
  if (query.isPending) return <Spinner />;
  if (query.isSuccess) return children(query.data);
  const retry = { label: t('common.retry'), onPress: () => void query.refetch() };
  return <Notice isProblem text={t('common.loadFailed')} action={retry} />;
};

const styles = StyleSheet.create({ spinner: { padding: 24 } });
