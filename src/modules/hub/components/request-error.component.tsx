import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../core/api/api-error';
import {
  Button,
  type IconName,
  Notice,
  StateView,
} from '../../../shared/components';

type FailureKind = 'offline' | 'rateLimited' | 'failed';

interface RequestErrorProps {
  error: Error;
  onRetry: () => void;
}

const failureIcons: Record<FailureKind, IconName> = {
  offline: 'cloud-offline-outline',
  rateLimited: 'hourglass-outline',
  failed: 'alert-circle-outline',
};

/** Replaces content that could not be loaded. */
export function RequestErrorView({
  error,
  onRetry,
}: RequestErrorProps): ReactNode {
  const { t } = useTranslation();
  const kind = getFailureKind(error);
  return (
    <StateView
      icon={failureIcons[kind]}
      tone={kind === 'failed' ? 'danger' : 'warning'}
      title={t(`hub.failure.${kind}.title`)}
      message={t(`hub.failure.${kind}.message`)}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </StateView>
  );
}

/** Accompanies content that could not be refreshed. */
export function RequestErrorNotice({
  error,
  onRetry,
}: RequestErrorProps): ReactNode {
  const { t } = useTranslation();
  const kind = getFailureKind(error);
  return (
    <Notice
      icon={failureIcons[kind]}
      tone="warning"
      message={t(`hub.failure.${kind}.title`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

function getFailureKind(error: Error): FailureKind {
  switch (getErrorCode(error)) {
    case 'offline':
      return 'offline';
    case 'rate_limited':
      return 'rateLimited';
    default:
      return 'failed';
  }
}
