import { createStyleHook, radius, spacing } from '../../../../shared/theme';

export const useStyles = createStyleHook(colors => ({
  list: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
  listHeader: { gap: spacing.md, marginBottom: spacing.xs },
  heading: { gap: spacing.xs },
  progressCard: { gap: spacing.lg, paddingVertical: spacing.lg },
  progressTrack: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  progressFill: {
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  phase: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  phaseLabel: { flex: 1 },
}));
