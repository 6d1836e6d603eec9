import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type {
  AddressEditorParams,
  RootScreenProps,
} from '../../../../navigation/navigation.types';
import { showToast } from '../../../../shared/components';
import type { RootState } from '../../../../store/root-reducer';
import { useAppDispatch } from '../../../../store/hooks';
import { useRuntime } from '../../../../store/runtime.context';
import { useShareConfirmation } from '../../../hub/hooks/share-confirmation.hook';
import { completeImportDraft } from '../../../import-export/store/import-draft.slice';
import { selectAddressById } from '../../store/address.selector';
import { deleteAddresses, saveAddress } from '../../store/address.thunk';
import {
  type AddressForm,
  type AddressFormValues,
  createAddressFormSchema,
  EMPTY_FORM_VALUES,
  type ValidAddressFormValues,
} from './address-form.schema';
import { type DiscardGuard, useDiscardGuard } from './discard-guard.hook';
import { type StreetLookup, useStreetLookup } from './street-lookup.hook';

interface AddressEditorViewModel {
  form: AddressForm;
  streetLookup: StreetLookup;
  discardGuard: DiscardGuard;
  shareSheet: ReactNode;
  /** Displayed beside the Save button, since the cause can be scrolled out of view. */
  submitError: string | undefined;
  setShared: (shared: boolean) => Promise<void>;
  submitForm: () => Promise<void>;
  deleteAddress: (addressId: string) => Promise<void>;
}

export function useAddressEditorViewModel({
  navigation,
  route: { params },
}: RootScreenProps<'AddressEditor'>): AddressEditorViewModel {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const dispatch = useAppDispatch();
  const editedId = params.mode === 'edit' ? params.addressId : undefined;
  const [initialValues] = useState(() =>
    getInitialValues(store.getState(), params),
  );

  const form: AddressForm = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createAddressFormSchema(t)),
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const streetLookup = useStreetLookup(
    form,
    params.mode === 'importDraft' ? params.fields.street : '',
  );
  const discardGuard = useDiscardGuard(isDirty);
  const { confirmShare, shareSheet } = useShareConfirmation();

  const selectCurrentPosition = useEffectEvent(
    streetLookup.selectCurrentPosition,
  );
  useEffect(() => {
    if (params.mode === 'currentPosition') {
      selectCurrentPosition();
    }
  }, [params.mode]);

  async function setShared(shared: boolean): Promise<void> {
    if (!shared || (await confirmShare(form.getValues()))) {
      form.setValue('shared', shared, { shouldDirty: true });
    }
  }

  async function saveValues({
    coordinates,
    shared,
    ...fields
  }: ValidAddressFormValues): Promise<void> {
    let addressId: string;
    try {
      addressId = await dispatch(
        saveAddress({
          id: editedId,
          fields: { ...fields, ...coordinates },
          shared: shared === initialValues.shared ? undefined : shared,
        }),
      );
    } catch {
      form.setError('root', { message: t('address.saveFailed') });
      return;
    }
    if (params.mode === 'importDraft') {
      dispatch(completeImportDraft({ id: params.draftId, addressId }));
    }
    showToast(t('address.editor.saved'));
    discardGuard.disableGuard();
    navigation.goBack();
  }

  async function deleteAddress(addressId: string): Promise<void> {
    try {
      await dispatch(deleteAddresses([addressId]));
    } catch {
      form.setError('root', { message: t('address.saveFailed') });
      return;
    }
    showToast(t('address.editor.deleted'));
    discardGuard.disableGuard();
    navigation.popTo('Tabs');
  }

  const hasFieldErrors =
    form.formState.isSubmitted && Object.keys(errors).length > 0;
  return {
    form,
    streetLookup,
    discardGuard,
    shareSheet,
    submitError:
      errors.root?.message ??
      (hasFieldErrors && !isSubmitting
        ? t('address.editor.checkFields')
        : undefined),
    setShared,
    submitForm: form.handleSubmit(saveValues),
    deleteAddress,
  };
}

function getInitialValues(
  state: RootState,
  params: AddressEditorParams,
): AddressFormValues {
  if (params.mode === 'importDraft') {
    return { ...EMPTY_FORM_VALUES, ...params.fields };
  }
  const address =
    params.mode === 'edit'
      ? selectAddressById(state, params.addressId)
      : undefined;
  return address
    ? { ...address, coordinates: { lat: address.lat, lng: address.lng } }
    : EMPTY_FORM_VALUES;
}
