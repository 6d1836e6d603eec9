import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SharedEntry } from '../../../core/api/api.types';
import { Badge } from '../../../shared/components';
import {
  formatConfirmationAge,
  isConfirmationStale,
} from '../utils/confirmation-date.util';

interface ConfirmationBadgeProps {
  entry: SharedEntry;
  /** `summary` also says how recently the code worked. */
  variant: 'summary' | 'count';
}

export function ConfirmationBadge({
  entry,
  variant,
}: ConfirmationBadgeProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { lastConfirmedAt, confirmations: count } = entry;
  if (lastConfirmedAt === null) {
    return (
      <Badge icon="help-circle-outline" label={t('hub.confirmation.none')} />
    );
  }
  const now = new Date();
  const label =
    variant === 'count'
      ? t('hub.confirmation.count', { count })
      : t('hub.confirmation.summary', {
          age: formatConfirmationAge(lastConfirmedAt, now, i18n),
          total: count,
        });
  return isConfirmationStale(lastConfirmedAt, now) ? (
    <Badge icon="time-outline" tone="warning" label={label} />
  ) : (
    <Badge icon="checkmark-circle" tone="success" label={label} />
  );
}
