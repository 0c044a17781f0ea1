import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@src/theme/themedStyles';

import { Titled } from '../layout/Titled';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  hint?: string;
  isOn: boolean;
  isLocked?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is as easy to hit on a watch as on a phone. */
export const Toggle = ({ label, hint, isOn, isLocked, onChange }: ToggleProps): ReactNode => {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      hint={hint}
      isChecked={isOn}
      isDisabled={isLocked}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Titled title={label} caption={hint} />
      <View style={[styles.track, isOn && styles.trackOn, isLocked && styles.locked]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
};

const useStyles = themedStyles(({ palette, layout, isWatch }) => {
  const thumb = isWatch ? 12 : 20;
  return {
    row: { flexDirection: 'row', alignItems: 'center', gap: layout.gap },
    track: {
      width: thumb * 2 + 10,
      padding: 3,
      borderRadius: thumb,
      borderWidth: 2,
      borderColor: palette.inkSoft,
    },
    trackOn: {
      alignItems: 'flex-end',
      backgroundColor: palette.accent,
      borderColor: palette.accent,
    },
    locked: { opacity: 0.55 },
    thumb: { width: thumb, height: thumb, borderRadius: thumb, backgroundColor: palette.inkSoft },
    thumbOn: { backgroundColor: palette.onAccent },
  };
});
