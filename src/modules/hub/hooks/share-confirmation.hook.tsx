import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../shared/components';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../settings/store/settings.selector';
import { updateSettings } from '../../settings/store/settings.thunk';
import {
  type PublishedFields,
  SharePreview,
} from '../components/share-preview.component';

interface ShareRequest {
  fields: PublishedFields;
  resolve: (isConfirmed: boolean) => void;
}

interface ShareConfirmation {
  /** Asks only until the driver has agreed once. */
  confirmShare: (fields: PublishedFields) => Promise<boolean>;
  /** The caller renders this. */
  shareSheet: ReactNode;
}

export function useShareConfirmation(): ShareConfirmation {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasSeenShareNotice = useAppSelector(
    state => selectSettings(state).hasSeenShareNotice,
  );
  const [request, setRequest] = useState<ShareRequest | null>(null);

  async function confirmShare(fields: PublishedFields): Promise<boolean> {
    if (hasSeenShareNotice) {
      return true;
    }
    const isConfirmed = await new Promise<boolean>(resolve =>
      setRequest({ fields, resolve }),
    );
    setRequest(null);
    if (isConfirmed) {
      dispatch(updateSettings({ hasSeenShareNotice: true }));
    }
    return isConfirmed;
  }

  const shareSheet = request && (
    <ConfirmSheet
      isVisible
      title={t('hub.share.title')}
      message={t('hub.share.message')}
      confirmLabel={t('hub.share.confirm')}
      cancelLabel={t('hub.share.cancel')}
      onConfirm={() => request.resolve(true)}
      onClose={() => request.resolve(false)}
    >
      <SharePreview fields={request.fields} />
    </ConfirmSheet>
  );

  return { confirmShare, shareSheet };
}
