import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../button/button.component';
import { ScrollScreen } from '../layout/screen.component';
import { StateView } from './state-view.component';

export function CrashFallback({
  resetErrorBoundary,
}: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <StateView
        icon="construct-outline"
        tone="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button
          label={t('common.crash.reload')}
          icon="refresh"
          onPress={resetErrorBoundary}
        />
      </StateView>
    </ScrollScreen>
  );
}
