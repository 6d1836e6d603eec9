import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../core/api/api-error';
import { Notice } from './notice.component';

/** Renders nothing for a null `error`. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  const code = getErrorCode(error);
  return (
    <Notice
      tone="danger"
      icon={
        code === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'
      }
      message={t(`errors.${code}`)}
    />
  );
}
