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
  listHeader: { gap: spacing.md },
  state: { flexGrow: 1 },
});
