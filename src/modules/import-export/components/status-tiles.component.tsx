import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Icon,
  type IconName,
  Touchable,
} from '../../../shared/components';
import {
  createStyleHook,
  radius,
  spacing,
  type Tone,
  toneColors,
  useTheme,
} from '../../../shared/theme';
import {
  type ImportPlan,
  MATCH_STATUSES,
  type MatchStatus,
} from '../utils/import-plan.util';

interface StatusTilesProps {
  rowsByStatus: ImportPlan['rowsByStatus'];
  value: MatchStatus;
  onChange: (status: MatchStatus) => void;
}

const appearances: Record<MatchStatus, { icon: IconName; tone: Tone }> = {
  ready: { icon: 'checkmark-circle', tone: 'success' },
  needs_pin: { icon: 'location', tone: 'warning' },
  already_saved: { icon: 'bookmark', tone: 'info' },
  invalid: { icon: 'alert-circle', tone: 'danger' },
};

/** The row count of each group. A tile selects the group that is listed. */
export function StatusTiles({
  rowsByStatus,
  value,
  onChange,
}: StatusTilesProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.grid}>
      {MATCH_STATUSES.map(status => {
        const { icon, tone } = appearances[status];
        const { foreground, background } = toneColors[tone];
        const label = t(`importExport.status.${status}.label`);
        const rowCount = rowsByStatus[status].length;
        const isSelected = status === value;
        return (
          <Touchable
            key={status}
            role="tab"
            aria-selected={isSelected}
            aria-label={`${label}, ${rowCount}`}
            onPress={() => onChange(status)}
            style={[
              styles.tile,
              isSelected && {
                borderColor: colors[foreground],
                backgroundColor: colors[background],
              },
            ]}
          >
            <View style={styles.countRow}>
              <AppText
                variant="title"
                color={rowCount === 0 ? 'textMuted' : 'text'}
              >
                {rowCount}
              </AppText>
              <Icon name={icon} color={foreground} />
            </View>
            <AppText variant="fieldLabel" color="textSecondary">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  countRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
