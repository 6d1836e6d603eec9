import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  AppText,
  Card,
  FittedCode,
  spellCode,
} from '../../../../shared/components';
import { useStyles } from './drive.style';
import type { DriveStop } from './drive.view-model';

/** Below this window height the headings shrink, so that the code needs no scrolling. */
const COMPACT_WINDOW_HEIGHT = 700;

export function DriveStopDetails({ stop }: { stop: DriveStop }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const { label, street, unitInfo, gateCode, extraCodes, instructions } =
    stop.address;
  const streetLine = [street, unitInfo].filter(Boolean).join(' · ');
  return (
    <View style={styles.details}>
      <View>
        <AppText
          variant="sectionLabel"
          color={stop.phase === 'arrived' ? 'success' : 'link'}
          maxFontSizeMultiplier={1.3}
          style={styles.phase}
        >
          {t(`alert.drive.phase.${stop.phase}`)}
        </AppText>
        <AppText
          variant="display"
          allowFontScaling={false}
          style={[styles.distance, isCompact && styles.compactDistance]}
        >
          {stop.distanceText}
        </AppText>
        <AppText
          role="heading"
          variant={isCompact ? 'title' : 'display'}
          numberOfLines={isCompact ? 1 : 2}
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </AppText>
        {streetLine !== '' && (
          <AppText
            color="textSecondary"
            numberOfLines={isCompact ? 1 : 2}
            maxFontSizeMultiplier={1.3}
          >
            {streetLine}
          </AppText>
        )}
      </View>

      {gateCode === '' ? (
        <Card style={styles.noCode}>
          <AppText variant="header" color="textSecondary" align="center">
            {t('common.noGateCode')}
          </AppText>
        </Card>
      ) : (
        <View style={styles.codeCard}>
          <AppText variant="sectionLabel" color="onCodeCard" align="center">
            {t('common.gateCode')}
          </AppText>
          <FittedCode code={gateCode} maxFontSize={88} align="center" />
        </View>
      )}

      {instructions !== '' && (
        <AppText style={styles.instructions}>{instructions}</AppText>
      )}

      {extraCodes.map((extraCode, index) => (
        <View key={index} style={styles.extraCode}>
          <AppText color="textSecondary">
            {extraCode.label || t('common.otherCode')}
          </AppText>
          {/* CodeChip would truncate a long code. */}
          <View style={styles.extraCodeChip}>
            <AppText
              variant="code"
              color="onCodeChip"
              maxFontSizeMultiplier={1.5}
              aria-label={spellCode(extraCode.code)}
              style={styles.extraCodeText}
            >
              {extraCode.code}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
