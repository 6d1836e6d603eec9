import {
  createStyleHook,
  radius,
  shadows,
  spacing,
} from '../../../../shared/theme';

export const useStyles = createStyleHook(colors => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  topRow: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  viewControls: { gap: spacing.md, pointerEvents: 'box-none' },
  floating: { boxShadow: shadows.floating },
  floatingNotice: { borderRadius: radius.card, boxShadow: shadows.floating },
  hint: {
    alignSelf: 'center',
    maxWidth: '100%',
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
  roundButton: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  listHeader: { gap: spacing.md },
}));
