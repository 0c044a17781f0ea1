import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { themedStyles } from '@src/theme/themedStyles';

import { PillButton } from '../ui/PillButton';
import { ThemedText } from '../ui/ThemedText';
import { useBackButton } from '../useBackButton';

export interface QuestionProps {
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something that cannot be undone. */
export const Question = ({
  title,
  body,
  confirmLabel,
  onConfirm,
  onCancel,
}: QuestionProps): ReactNode => {
  const styles = useStyles();
  const { t } = useTranslation();
  useBackButton(onCancel);
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.scrim]}
      contentContainerStyle={styles.centre}
    >
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onCancel}
        style={styles.box}
      >
        <ThemedText role="heading" variant="title">
          {title}
        </ThemedText>
        <ThemedText tone="inkSoft">{body}</ThemedText>
        <PillButton look="danger" label={confirmLabel} onPress={onConfirm} />
        <PillButton label={t('common.cancel')} onPress={onCancel} />
      </View>
    </ScrollView>
  );
};

const useStyles = themedStyles(({ palette, layout }) => ({
  scrim: { backgroundColor: palette.scrim },
  centre: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 24, paddingVertical: 60 },
  box: {
    gap: layout.gap,
    padding: 22,
    borderRadius: layout.radius + 6,
    backgroundColor: palette.card,
  },
}));
