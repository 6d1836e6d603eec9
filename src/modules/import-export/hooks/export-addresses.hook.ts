import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../core/services/services.context';
import { showToast } from '../../../shared/components';
import { useRuntime } from '../../../store/runtime.context';
import { selectAddresses } from '../../address/store/address.selector';
import { selectRejectedCount } from '../../sync/store/sync.selector';
import { downloadSpreadsheet } from '../repositories/spreadsheet.repository';
import { synchronizePendingEdits } from '../utils/pending-edits.util';
import { getTransferFailure } from '../utils/transfer-failure.util';

const XLSX_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

interface AddressExport {
  isExporting: boolean;
  /** Reports its outcome in a toast. */
  exportAddresses: () => void;
}

export function useExportAddresses(): AddressExport {
  const { t } = useTranslation();
  const { files } = useServices();
  const runtime = useRuntime();

  async function saveExport(): Promise<void> {
    await synchronizePendingEdits(runtime);
    const state = runtime.store.getState();
    if (selectAddresses(state).length === 0) {
      showToast(t('importExport.export.empty'), 'info');
      return;
    }
    const isSaved = await files.saveFile({
      name: `gatecue-${format(new Date(), 'yyyy-MM-dd')}.xlsx`,
      mimeType: XLSX_MIME_TYPE,
      content: await downloadSpreadsheet(runtime.apiClient),
    });
    if (!isSaved) {
      return;
    }
    const rejectedCount = selectRejectedCount(state);
    if (rejectedCount > 0) {
      showToast(
        t('importExport.export.savedIncomplete', { count: rejectedCount }),
        'info',
      );
    } else {
      showToast(t('importExport.export.saved'));
    }
  }

  function showFailure(error: Error): void {
    const failure = getTransferFailure(error);
    const hasSpecificMessage =
      failure === 'offline' || failure === 'sync_incomplete';
    showToast(
      t(
        `importExport.export.failure.${hasSpecificMessage ? failure : 'unknown'}`,
      ),
      'error',
    );
  }

  const { mutate, isPending } = useMutation({
    mutationFn: saveExport,
    onError: showFailure,
  });
  return { isExporting: isPending, exportAddresses: () => mutate() };
}
