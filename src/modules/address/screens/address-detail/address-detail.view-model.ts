import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../../shared/components';
import { useAppDispatch } from '../../../../store/hooks';
import { useShareConfirmation } from '../../../hub/hooks/share-confirmation.hook';
import { useDistanceText } from '../../../location/hooks/distance-text.hook';
import { setAddressShared } from '../../store/address.thunk';
import type { SavedAddress } from '../../store/address.types';

interface AddressDetailViewModel {
  distanceText: string | null;
  shareSheet: ReactNode;
  toggleShared: () => Promise<void>;
  openEditor: () => void;
}

export function useAddressDetailViewModel(
  address: SavedAddress,
): AddressDetailViewModel {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const distanceText = useDistanceText(address);
  const { confirmShare, shareSheet } = useShareConfirmation();

  async function toggleShared(): Promise<void> {
    const shared = !address.shared;
    if (shared && !(await confirmShare(address))) {
      return;
    }
    try {
      await dispatch(setAddressShared({ id: address.id, shared }));
      showToast(
        t(shared ? 'address.detail.shared' : 'address.detail.unshared'),
      );
    } catch {
      showToast(t('address.saveFailed'), 'error');
    }
  }

  return {
    distanceText,
    shareSheet,
    toggleShared,
    openEditor: () =>
      navigation.navigate('AddressEditor', {
        mode: 'edit',
        addressId: address.id,
      }),
  };
}
