import {
  createStyleHook,
  radius,
  shadows,
  spacing,
} from '../../../../shared/theme';

const ADD_BUTTON_SIZE = 58;

export const useStyles = createStyleHook(colors => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
  contentAboveAddButton: { paddingBottom: ADD_BUTTON_SIZE + 2 * spacing.lg },
  header: { gap: spacing.md },
  addButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
