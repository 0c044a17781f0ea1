import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { themedStyles } from '@src/theme/themedStyles';

export interface ControlProps {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

interface TouchableProps extends ControlProps {
  role?: 'button' | 'switch' | 'radio';
  isChecked?: boolean;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Under every control: a role, a label, room for a thumb, and a sign that it was pressed. */
export const Touchable = ({
  label,
  onPress,
  isDisabled = false,
  role = 'button',
  isChecked,
  hint,
  style,
  children,
}: TouchableProps): ReactNode => {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && role === 'button' && styles.disabled,
      ]}
    >
      {children}
    </Pressable>
  );
};

const useStyles = themedStyles(({ layout }) => ({
  target: { minHeight: layout.target, minWidth: layout.target, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
}));
