import { StyleSheet } from 'react-native';
import { spacing } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  controls: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm },
  results: { flex: 1 },
  list: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  state: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
