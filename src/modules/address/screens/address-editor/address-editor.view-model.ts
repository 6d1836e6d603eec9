import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type {
  AddressEditorParams,
  RootScreenProps,
} from '../../../../navigation/navigation.types';
import { showToast } from '../../../../shared/components';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { useRuntime } from '../../../../store/runtime.context';
import { useShareConfirmation } from '../../../hub/hooks/share-confirmation.hook';
import { completeImportDraft } from '../../../import-export/store/import-draft.slice';
import {
  selectAddressById,
  selectAddressRecordById,
} from '../../store/address.selector';
import { deleteAddresses, saveAddress } from '../../store/address.thunk';
import type { SavedAddress } from '../../store/address.types';
import { pickAddressFields } from '../../utils/address.util';
import {
  type AddressForm,
  type AddressFormValues,
  createAddressFormSchema,
  EMPTY_FORM_VALUES,
  getChangedValues,
  type ValidAddressFormValues,
} from './address-form.schema';
import { type DiscardGuard, useDiscardGuard } from './discard-guard.hook';
import { type StreetLookup, useStreetLookup } from './street-lookup.hook';

interface AddressEditorViewModel {
  form: AddressForm;
  /** The current version, or undefined when the address is new or was deleted on another phone. */
  savedAddress: SavedAddress | undefined;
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
  // Includes a tombstone, so that a delete on this phone is not taken for another phone's.
  const savedAddress = useAppSelector(state =>
    editedId ? selectAddressRecordById(state, editedId) : undefined,
  );
  const [initialValues] = useState(() =>
    getInitialValues(params, savedAddress),
  );

  const form: AddressForm = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createAddressFormSchema(t)),
  });
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;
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

  async function createAddress({
    coordinates,
    shared,
    ...fields
  }: ValidAddressFormValues): Promise<void> {
    const addressId = await dispatch(
      saveAddress({
        fields: { ...fields, ...coordinates },
        shared: shared || undefined,
      }),
    );
    if (params.mode === 'importDraft') {
      dispatch(completeImportDraft({ id: params.draftId, addressId }));
    }
  }

  async function updateAddress(
    id: string,
    values: ValidAddressFormValues,
  ): Promise<void> {
    // A sync run can change or delete the address while the editor is open.
    const address = selectAddressById(store.getState(), id);
    const changes = getChangedValues(initialValues, values);
    if (!address) {
      await dispatch(
        saveAddress({ id, fields: { ...values, ...values.coordinates } }),
      );
    } else if (Object.keys(changes).length > 0) {
      await dispatch(
        saveAddress({
          id,
          fields: { ...address, ...changes, ...changes.coordinates },
          shared: changes.shared,
        }),
      );
    }
  }

  async function saveValues(values: ValidAddressFormValues): Promise<void> {
    try {
      await (editedId
        ? updateAddress(editedId, values)
        : createAddress(values));
    } catch {
      form.setError('root', { message: t('address.saveFailed') });
      return;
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

  const hasFieldErrors = isSubmitted && Object.keys(errors).length > 0;
  return {
    form,
    savedAddress,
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
  params: AddressEditorParams,
  address: SavedAddress | undefined,
): AddressFormValues {
  if (params.mode === 'importDraft') {
    return { ...EMPTY_FORM_VALUES, ...params.fields };
  }
  if (!address) {
    return EMPTY_FORM_VALUES;
  }
  const { lat, lng, ...fields } = pickAddressFields(address);
  return { ...fields, coordinates: { lat, lng }, shared: address.shared };
}
