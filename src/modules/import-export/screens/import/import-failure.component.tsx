import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScreenHeader,
  Button,
  ScrollScreen,
  StateView,
} from '../../../../shared/components';
import {
  isFileFailure,
  type TransferFailure,
} from '../../utils/transfer-failure.util';

interface ImportFailureProps {
  failure: TransferFailure;
  onRetry: () => void;
  onChooseFile: () => void;
}

export function ImportFailure({
  failure,
  onRetry,
  onChooseFile,
}: ImportFailureProps): ReactNode {
  const { t } = useTranslation();
  const needsOtherFile = isFileFailure(failure);
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('importExport.title')} />}
      footer={
        <>
          {!needsOtherFile && (
            <Button
              label={t('common.retry')}
              icon="refresh"
              onPress={onRetry}
            />
          )}
          <Button
            label={t('importExport.chooseOtherFile')}
            icon="document-text-outline"
            variant={needsOtherFile ? 'primary' : 'secondary'}
            onPress={onChooseFile}
          />
        </>
      }
    >
      <StateView
        icon={
          failure === 'offline'
            ? 'cloud-offline-outline'
            : 'alert-circle-outline'
        }
        tone={needsOtherFile ? 'danger' : 'warning'}
        title={t(`importExport.failure.${failure}.title`)}
        message={
          needsOtherFile
            ? t(`errors.${failure}`)
            : t(`importExport.failure.${failure}.message`)
        }
      />
    </ScrollScreen>
  );
}
