import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, radius, sizes, spacing } from '../../theme';
import { AppText } from '../base/app-text.component';
import { Touchable } from './touchable.component';

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="action"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.border,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card - spacing.xs,
  },
  selected: { backgroundColor: colors.selectedSegment },
}));
