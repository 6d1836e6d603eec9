import { useTranslation } from 'react-i18next';
import { useServices } from '../../../core/services/services.context';
import { showToast } from '../feedback/toast.component';

export function useCopyCode(): (code: string) => void {
  const { clipboard } = useServices();
  const { t } = useTranslation();
  return code => {
    clipboard.copyText(code);
    showToast(t('common.codeCopied'));
  };
}
