import type { ReactNode } from 'react';

import { themedStyles } from '@src/theme/themedStyles';

import { Glyph, type GlyphName } from './Glyph';
import { ThemedText, type Tone } from './ThemedText';
import { Touchable, type ControlProps } from './Touchable';

type Look = 'primary' | 'quiet' | 'danger' | 'bare';

const TONES: Record<Look, Tone> = {
  primary: 'onAccent',
  quiet: 'ink',
  danger: 'danger',
  bare: 'accent',
};

interface ButtonProps extends ControlProps {
  look?: Look;
  glyph?: GlyphName;
}

export const PillButton = ({ look = 'quiet', glyph, ...control }: ButtonProps): ReactNode => {
  const styles = useStyles();
  return (
    <Touchable {...control} style={[styles.round, styles.pill, styles[look]]}>
      {glyph && <Glyph name={glyph} tone={TONES[look]} />}
      <ThemedText variant="heading" tone={TONES[look]} isCentred>
        {control.label}
      </ThemedText>
    </Touchable>
  );
};

export const RoundButton = ({
  look = 'quiet',
  glyph,
  ...control
}: ButtonProps & { glyph: GlyphName }): ReactNode => {
  const styles = useStyles();
  return (
    <Touchable {...control} style={[styles.round, styles.disc, styles[look]]}>
      <Glyph name={glyph} tone={TONES[look]} />
    </Touchable>
  );
};

const useStyles = themedStyles(({ palette, layout }) => ({
  round: { borderRadius: layout.target / 2, alignItems: 'center' },
  pill: { flexDirection: 'row', gap: 8, paddingHorizontal: layout.padding, paddingVertical: 6 },
  disc: { alignSelf: 'center' },
  primary: { backgroundColor: palette.accent },
  quiet: { backgroundColor: palette.raised },
  danger: { backgroundColor: palette.dangerWash },
  bare: {},
}));
