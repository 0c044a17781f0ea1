import { themedStyles } from '@src/theme/themedStyles';

export const useStyles = themedStyles(({ palette }) => ({
  // It reaches into the page's margins, so that seven days are 44 dp wide on a 320 dp phone.
  grid: { marginHorizontal: -10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  cell: { flex: 1, minWidth: 44, alignItems: 'center' },
  halo: { padding: 2, borderRadius: 22, borderWidth: 1.5, borderColor: palette.ground },
  today: { borderColor: palette.accent },
  disc: { width: 37, height: 37, borderRadius: 19, alignItems: 'center', justifyContent: 'center' },
}));
