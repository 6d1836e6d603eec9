import { useTranslation } from 'react-i18next';
import { useServices } from '../../../core/services/services.context';
import { type IconName, showToast } from '../../../shared/components';
import { useRuntime } from '../../../store/runtime.context';
import { usePermissionSheet } from '../components/permission-sheet-provider.component';

export interface PermissionRequest {
  icon: IconName;
  title: string;
  message: string;
  /** Omitted when the permission can change only in the system settings. */
  showSystemPrompt?: () => Promise<unknown>;
}

/** Explains a permission in a sheet, then shows the system prompt or opens the system settings. */
export function usePermissionRequest(): (
  request: PermissionRequest,
) => Promise<void> {
  const { t } = useTranslation();
  const { links } = useServices();
  const { alertMonitor } = useRuntime();
  const explainPermission = usePermissionSheet();

  return async function requestPermission({ showSystemPrompt, ...texts }) {
    const confirmLabel = t(
      showSystemPrompt ? 'location.continue' : 'location.openSettings',
    );
    if (!(await explainPermission({ ...texts, confirmLabel }))) {
      return;
    }
    try {
      await (showSystemPrompt
        ? showSystemPrompt()
        : links.openSystemSettings());
    } catch {
      showToast(t('location.requestFailed'), 'error');
    }
    await alertMonitor.refreshStatus();
  };
}
