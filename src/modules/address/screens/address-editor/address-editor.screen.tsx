import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../../navigation/navigation.types';
import {
  ScreenHeader,
  Button,
  ConfirmSheet,
  FieldError,
  FormTextField,
  Notice,
  ScrollScreen,
} from '../../../../shared/components';
import { useAddressEditorViewModel } from './address-editor.view-model';
import { AddressOptions } from './components/address-options.component';
import { CodeFields } from './components/code-fields.component';
import { DeleteButton } from './components/delete-button.component';
import { PinField } from './components/pin-field.component';
import { StreetCandidates } from './components/street-candidates.component';

/** Leaves room for the first street candidates between the field and the keyboard. */
const FOCUS_MARGIN = 130;

export function AddressEditorScreen(
  props: RootScreenProps<'AddressEditor'>,
): ReactNode {
  const { t } = useTranslation();
  const viewModel = useAddressEditorViewModel(props);
  const { form, savedAddress, streetLookup, discardGuard } = viewModel;
  const { control } = form;
  const { params } = props.route;
  return (
    <ScrollScreen
      focusMargin={FOCUS_MARGIN}
      header={
        <ScreenHeader
          variant="close"
          title={t(
            params.mode === 'edit'
              ? 'address.editor.editTitle'
              : 'address.editor.newTitle',
          )}
        />
      }
      footer={
        <>
          {params.mode === 'edit' && !savedAddress && (
            <Notice
              icon="trash-outline"
              tone="warning"
              message={t('address.editor.deletedElsewhere')}
            />
          )}
          {viewModel.submitError && (
            <FieldError message={viewModel.submitError} />
          )}
          <Button
            label={t('address.editor.save')}
            isLoading={form.formState.isSubmitting}
            onPress={viewModel.submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="label"
        label={t('address.editor.label')}
        placeholder={t('address.editor.labelPlaceholder')}
        icon="bookmark-outline"
        isWrapping
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('street')}
      />
      <FormTextField
        control={control}
        name="street"
        label={t('address.editor.street')}
        placeholder={t('address.editor.streetPlaceholder')}
        icon="search-outline"
        isWrapping
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={streetLookup.setQuery}
      />
      <StreetCandidates lookup={streetLookup} />
      <PinField
        control={control}
        isUnconfirmed={streetLookup.candidates !== null}
        onMove={streetLookup.movePin}
      />
      <CodeFields form={form} autoFocus={params.mode === 'currentPosition'} />
      <FormTextField
        control={control}
        name="unitInfo"
        label={t('address.editor.unitInfo')}
        placeholder={t('address.editor.unitInfoPlaceholder')}
        icon="business-outline"
        isWrapping
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('instructions')}
      />
      <FormTextField
        control={control}
        name="instructions"
        label={t('common.instructions')}
        placeholder={t('address.editor.instructionsPlaceholder')}
        multiline
      />
      <FormTextField
        control={control}
        name="privateNotes"
        label={t('address.editor.privateNotes')}
        placeholder={t('address.editor.privateNotesPlaceholder')}
        multiline
      />
      <AddressOptions form={form} onSharedChange={viewModel.setShared} />
      {savedAddress && (
        <DeleteButton
          isShared={savedAddress.shared}
          onConfirm={() => viewModel.deleteAddress(savedAddress.id)}
        />
      )}
      <ConfirmSheet
        isVisible={discardGuard.isConfirming}
        icon="create-outline"
        tone="danger"
        title={t('address.editor.discardTitle')}
        message={t('address.editor.discardMessage')}
        confirmLabel={t('address.editor.confirmDiscard')}
        cancelLabel={t('address.editor.keepEditing')}
        onConfirm={discardGuard.confirmDiscard}
        onClose={discardGuard.cancelDiscard}
      />
      {viewModel.shareSheet}
    </ScrollScreen>
  );
}
