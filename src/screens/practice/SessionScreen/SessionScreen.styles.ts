import { themedStyles } from '@src/theme/themedStyles';

export const useStyles = themedStyles(({ palette, layout, isWatch }) => ({
  // The controls keep clear of where Start was, so that a double tap cannot reach them.
  screen: {
    flex: 1,
    paddingTop: isWatch ? 6 : 64,
    paddingBottom: isWatch ? 21 : 120,
    backgroundColor: palette.ground,
  },
  stage: { flex: 1 },
  notes: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 20,
    paddingTop: 16,
  },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: isWatch ? layout.target : layout.gap,
    paddingHorizontal: layout.padding,
  },
}));
