import {
  createStyleHook,
  radius,
  shadows,
  spacing,
} from '../../../../shared/theme';

const ADD_BUTTON_SIZE = 58;

export const useStyles = createStyleHook(colors => ({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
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
