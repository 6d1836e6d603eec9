import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../../core/api/api-error';
import type { SharedEntry } from '../../../../core/api/api.types';
import { showToast } from '../../../../shared/components';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { selectAddresses } from '../../../address/store/address.selector';
import { saveAddress } from '../../../address/store/address.thunk';
import { useConfirmEntry } from '../../hooks/entry-queries.hook';
import { copyEntryToFields, findSavedCopy } from '../../utils/entry-copy.util';

export interface SharedDetailViewModel {
  /** Opens the entry's source address or the driver's copy of it. Null when there is neither. */
  openSavedAddress: (() => void) | null;
  saveCopy: () => Promise<void>;
  confirmEntry: () => void;
  isConfirming: boolean;
  canReport: boolean;
  isReportSheetVisible: boolean;
  setIsReportSheetVisible: (isVisible: boolean) => void;
}

export function useSharedDetailViewModel(
  entry: SharedEntry,
): SharedDetailViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirmation = useConfirmEntry(entry.id);
  const [isReportSheetVisible, setIsReportSheetVisible] = useState(false);

  const addresses = useAppSelector(selectAddresses);
  const savedAddress = entry.isOwn
    ? addresses.find(address => address.sharedEntryId === entry.id)
    : findSavedCopy(entry, addresses);

  async function saveCopy(): Promise<void> {
    try {
      await dispatch(saveAddress({ fields: copyEntryToFields(entry) }));
      showToast(t('hub.detail.saved'));
    } catch {
      showToast(t('hub.detail.saveFailed'), 'error');
    }
  }

  function confirmEntry(): void {
    confirmation.mutate(undefined, {
      onSuccess: () => showToast(t('hub.detail.confirmed')),
      onError: error => {
        const code = getErrorCode(error);
        // For `not_found` the screen itself changes to its unavailable state.
        if (code !== 'not_found') {
          showToast(t(`errors.${code}`), 'error');
        }
      },
    });
  }

  return {
    openSavedAddress: savedAddress
      ? () =>
          navigation.navigate('AddressDetail', { addressId: savedAddress.id })
      : null,
    saveCopy,
    confirmEntry,
    isConfirming: confirmation.isPending,
    canReport: !entry.isOwn && !entry.reportedByMe,
    isReportSheetVisible,
    setIsReportSheetVisible,
  };
}
