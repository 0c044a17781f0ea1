import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@src/theme/themedStyles';

import { ThemedText } from '../ui/ThemedText';
import { Touchable, type ControlProps } from '../ui/Touchable';

interface Parent {
  children: ReactNode;
}

export const SectionTitle = ({ title }: { title: string }): ReactNode => (
  <ThemedText
    role="heading"
    aria-level={2}
    variant="heading"
    tone="inkSoft"
    style={useStyles().title}
  >
    {title}
  </ThemedText>
);

export const Card = ({ title, children }: Parent & { title?: string }): ReactNode => {
  const styles = useStyles();
  return (
    <>
      {title !== undefined && <SectionTitle title={title} />}
      <View style={styles.card}>{children}</View>
    </>
  );
};

export const Row = ({ children }: Parent): ReactNode => (
  <View style={useStyles().row}>{children}</View>
);

/** A row of a list, which opens something. */
export const RowCard = ({ children, ...control }: Parent & ControlProps): ReactNode => {
  const styles = useStyles();
  return (
    <Touchable {...control} style={[styles.card, styles.row, styles.rowCard]}>
      {children}
    </Touchable>
  );
};

const useStyles = themedStyles(({ palette, layout, isWatch }) => ({
  title: { marginTop: layout.gap, marginHorizontal: 6, textAlign: isWatch ? 'center' : 'auto' },
  card: {
    gap: layout.gap,
    paddingHorizontal: layout.padding,
    paddingVertical: isWatch ? 8 : layout.padding,
    borderRadius: layout.radius,
    backgroundColor: palette.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: isWatch ? 8 : layout.gap },
  rowCard: { paddingVertical: layout.gap },
}));
