import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@src/theme/themedStyles';

import { RoundButton } from '../ui/PillButton';
import { ThemedText } from '../ui/ThemedText';
import { Question, type QuestionProps } from './Question';

interface PhonePageProps {
  title: string;
  actions?: ReactNode;
  /** Stays in view, and above the keyboard: the main action, or news of a failed one. */
  footer?: ReactNode;
  question?: QuestionProps | false;
  children: ReactNode;
}

export const PhonePage = ({
  title,
  actions,
  footer,
  question,
  children,
}: PhonePageProps): ReactNode => {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(({ routes }) => routes[0]?.key === key);
  const insets = useSafeAreaInsets();
  const safeArea = { paddingTop: insets.top, paddingBottom: insets.bottom };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View aria-hidden={Boolean(question)} style={[styles.page, safeArea]}>
        <View style={styles.bar}>
          {!isFirst && (
            <RoundButton
              look="bare"
              glyph="arrow-left"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          <ThemedText
            role="heading"
            variant="title"
            style={[styles.title, isFirst && styles.inset]}
          >
            {title}
          </ThemedText>
          {actions}
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </View>
      {question && <Question {...question} />}
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles(({ palette, layout }) => ({
  page: { flex: 1, backgroundColor: palette.ground },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 6 },
  title: { flex: 1 },
  inset: { marginLeft: layout.padding },
  content: { gap: layout.gap, padding: layout.padding, paddingTop: 4 },
  footer: { gap: 8, paddingHorizontal: layout.padding, paddingVertical: 8 },
}));
