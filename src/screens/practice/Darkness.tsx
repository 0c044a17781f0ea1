import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable, type ControlProps } from '@src/components/ui/Touchable';
import { PALETTES } from '@src/theme/palette';

/** A black screen that is one large button. */
export const Darkness = (control: ControlProps): ReactNode => (
  <Touchable {...control} style={styles.black} />
);

const styles = StyleSheet.create({ black: { flex: 1, backgroundColor: PALETTES.dim.ground } });
