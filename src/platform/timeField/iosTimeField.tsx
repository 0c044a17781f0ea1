import type { IOSNativeProps } from '@react-native-community/datetimepicker';
import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';

import { PillButton } from '@src/components/ui/PillButton';
import { ThemedText } from '@src/components/ui/ThemedText';
import type { TimeFieldProps } from '@src/core/ports/device';
import { themedStyles } from '@src/theme/themedStyles';
import { useTheme } from '@src/theme/ThemeScope';

import { pickedTime, pickerTime } from './pickerTime';
import { TimeChip } from './TimeChip';

/** The wheels report every time that they stop at, so only Done changes the setting. */
export const createIosTimeField = (
  Wheels: ComponentType<IOSNativeProps>,
): ComponentType<TimeFieldProps> =>
  function IosTimeField({ label, value, onChange }) {
    const styles = useStyles();
    const { palette } = useTheme();
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const [draft, setDraft] = useState(value);

    const open = (): void => {
      setDraft(value);
      setIsOpen(true);
    };
    const close = (): void => setIsOpen(false);
    const confirm = (): void => {
      close();
      onChange(draft);
    };

    return (
      <>
        <TimeChip label={label} value={value} onPress={open} />
        <Modal transparent visible={isOpen} animationType="fade" onRequestClose={close}>
          <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
            <View onAccessibilityEscape={close} style={styles.card}>
              <ThemedText role="heading" variant="title" isCentred>
                {label}
              </ThemedText>
              <Wheels
                {...pickerTime(draft)}
                display="spinner"
                themeVariant={palette.isDark ? 'dark' : 'light'}
                onValueChange={(_, date) => setDraft(pickedTime(date))}
                style={styles.wheels}
              />
              <PillButton look="primary" label={t('common.done')} onPress={confirm} />
              <PillButton label={t('common.cancel')} onPress={close} />
            </View>
          </ScrollView>
        </Modal>
      </>
    );
  };

const useStyles = themedStyles(({ palette, layout }) => ({
  scrim: { backgroundColor: palette.scrim },
  centre: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: layout.gap,
    paddingVertical: layout.target + layout.gap,
  },
  card: {
    gap: layout.gap,
    padding: layout.padding,
    borderRadius: layout.radius,
    backgroundColor: palette.card,
  },
  wheels: { alignSelf: 'center' },
}));
