import { useState, type ReactNode } from 'react';

import type { TimeFieldProps } from '@src/core/ports/device';
import { useTheme } from '@src/theme/ThemeScope';

export const BrowserTimeField = ({ label, value, onChange }: TimeFieldProps): ReactNode => {
  const { palette } = useTheme();
  // What is being typed is shown as typed, until the field is left.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      type="time"
      className="time-field"
      aria-label={label}
      value={typed ?? value}
      style={{
        background: palette.raised,
        color: palette.ink,
        colorScheme: palette.isDark ? 'dark' : 'light',
      }}
      onBlur={() => setTyped(null)}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.value) onChange(target.value);
      }}
    />
  );
};
