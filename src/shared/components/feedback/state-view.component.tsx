import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText } from '../base/app-text.component';
import { IconCircle } from '../base/icon-circle.component';
import type { IconName } from '../base/icon.component';

interface StateViewProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

/** An empty, offline, denied or failed state. `children` are its action buttons. Render it inside a scroll view. */
export function StateView({
  icon,
  title,
  message,
  tone,
  children,
}: StateViewProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconCircle name={icon} tone={tone} size={76} />
      <AppText
        role="heading"
        variant="title"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { alignSelf: 'stretch', marginTop: spacing.sm },
  message: { alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.lg },
});
