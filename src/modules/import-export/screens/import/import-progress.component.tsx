import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import {
  ScreenHeader,
  AppText,
  Button,
  Card,
  Icon,
  Notice,
  ScrollScreen,
} from '../../../../shared/components';
import { useTheme } from '../../../../shared/theme';
import { FileHeader } from '../../components/file-header.component';
import type { ImportProgress } from '../../hooks/import-job.hook';
import { useStyles } from './import.style';

const PHASES = ['syncing', 'uploading', 'matching'] as const;
/** The part of the progress bar that the upload fills. Matching fills the rest. */
const UPLOAD_PERCENT = 25;

interface ImportProgressViewProps {
  fileName: string;
  progress: ImportProgress;
  onCancel: () => void;
}

export function ImportProgressView({
  fileName,
  progress,
  onCancel,
}: ImportProgressViewProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const currentIndex = PHASES.indexOf(progress.phase);
  const percent = Math.round(getPercent(progress));
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('importExport.title')} />}
      footer={
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={onCancel}
        />
      }
    >
      <Card style={styles.progressCard}>
        <FileHeader
          name={fileName}
          description={describeProgress(progress, t)}
        />
        <View
          accessible
          role="progressbar"
          aria-label={t(`importExport.progress.${progress.phase}`)}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.progressTrack}
        >
          <View style={[styles.progressFill, { width: `${percent}%` }]} />
        </View>
        {PHASES.map((phase, index) => (
          <View key={phase} style={styles.phase}>
            {index < currentIndex && (
              <Icon name="checkmark-circle" color="success" />
            )}
            {index === currentIndex && (
              <ActivityIndicator aria-hidden color={colors.primary} />
            )}
            {index > currentIndex && <Icon name="ellipse-outline" />}
            <AppText
              color={index > currentIndex ? 'textMuted' : 'text'}
              style={styles.phaseLabel}
            >
              {t(`importExport.progress.${phase}`)}
            </AppText>
          </View>
        ))}
      </Card>
      {progress.phase === 'matching' && progress.isReconnecting && (
        <Notice
          icon="cloud-offline-outline"
          tone="warning"
          message={t('importExport.progress.reconnecting')}
        />
      )}
      <AppText variant="secondary" color="textMuted" align="center">
        {t('importExport.progress.hint')}
      </AppText>
    </ScrollScreen>
  );
}

function getPercent(progress: ImportProgress): number {
  switch (progress.phase) {
    case 'syncing':
      return 0;
    case 'uploading':
      return progress.fraction * UPLOAD_PERCENT;
    case 'matching':
      return (
        UPLOAD_PERCENT +
        ((100 - UPLOAD_PERCENT) * progress.processedRowCount) /
          Math.max(1, progress.totalRowCount)
      );
  }
}

function describeProgress(progress: ImportProgress, t: TFunction): string {
  return progress.phase === 'matching' && progress.totalRowCount > 0
    ? t('importExport.progress.rows', {
        processed: progress.processedRowCount,
        total: progress.totalRowCount,
      })
    : t('importExport.progress.preparing');
}
