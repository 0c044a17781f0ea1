import { themedStyles } from '@src/theme/themedStyles';

export const useStyles = themedStyles(({ palette, layout }) => ({
  screen: { flex: 1, backgroundColor: palette.ground },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: layout.gap,
    paddingHorizontal: '13%',
    paddingVertical: '18%',
  },
}));
