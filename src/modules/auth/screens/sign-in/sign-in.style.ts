import {
  createStyleHook,
  radius,
  sizes,
  spacing,
} from '../../../../shared/theme';

export const useStyles = createStyleHook(colors => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  brand: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  compactContent: { gap: spacing.sm, paddingHorizontal: 0 },
  compactBrand: { gap: 0, marginBottom: spacing.xs },
  logoCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  signInButton: { marginTop: spacing.sm },
  signUpLink: { justifyContent: 'center', minHeight: sizes.touchTarget },
}));
