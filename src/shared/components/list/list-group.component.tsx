import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { createStyleHook, spacing } from '../../theme';
import { AppText } from '../base/app-text.component';
import { Card } from '../base/card.component';

interface ListGroupProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

/** A card of rows with a divider between each two. */
export function ListGroup({
  title,
  footnote,
  children,
}: ListGroupProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title && (
        <AppText
          role="heading"
          variant="sectionLabel"
          color="textMuted"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </Card>
      {footnote && (
        <AppText variant="secondary" color="textMuted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
  card: { paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  footnote: { marginHorizontal: spacing.xs },
}));
