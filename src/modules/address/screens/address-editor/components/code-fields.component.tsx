import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  FormTextField,
  IconButton,
  TextButton,
} from '../../../../../shared/components';
import { spacing } from '../../../../../shared/theme';
import { ADDRESS_LIMITS } from '../../../address.constant';
import type { AddressForm } from '../address-form.schema';

interface CodeFieldsProps {
  form: AddressForm;
  /** Applies to the gate code. */
  autoFocus: boolean;
}

/** The gate code and the extra codes. */
export function CodeFields({ form, autoFocus }: CodeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'extraCodes',
  });

  function focusNextField(extraCodeIndex: number): void {
    form.setFocus(
      extraCodeIndex < fields.length
        ? `extraCodes.${extraCodeIndex}.label`
        : 'unitInfo',
    );
  }

  return (
    <>
      <FormTextField
        control={control}
        name="gateCode"
        label={t('common.gateCode')}
        placeholder={t('address.editor.gateCodePlaceholder')}
        icon="keypad"
        isCode
        isWrapping
        autoFocus={autoFocus}
        returnKeyType="next"
        onSubmitEditing={() => focusNextField(0)}
      />
      {fields.map((field, index) => (
        <View key={field.id} style={styles.extraCode}>
          <View style={styles.header}>
            <AppText
              aria-hidden
              variant="fieldLabel"
              color="textSecondary"
              style={styles.title}
            >
              {t('address.editor.extraCode', { number: index + 1 })}
            </AppText>
            <IconButton
              icon="remove-circle-outline"
              color="danger"
              label={t('address.editor.removeExtraCode', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </View>
          <FormTextField
            control={control}
            name={`extraCodes.${index}.label`}
            label={t('address.editor.extraLabel', { number: index + 1 })}
            isLabelHidden
            placeholder={t('address.editor.extraLabelPlaceholder')}
            icon="enter-outline"
            isWrapping
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus(`extraCodes.${index}.code`)}
          />
          <FormTextField
            control={control}
            name={`extraCodes.${index}.code`}
            label={t('address.editor.extraCode', { number: index + 1 })}
            isLabelHidden
            placeholder={t('address.editor.extraCodePlaceholder')}
            icon="keypad"
            isCode
            isWrapping
            returnKeyType="next"
            onSubmitEditing={() => focusNextField(index + 1)}
          />
        </View>
      ))}
      {fields.length < ADDRESS_LIMITS.extraCodeCount && (
        <TextButton
          label={t('address.editor.addExtraCode')}
          icon="add-circle-outline"
          onPress={() => append({ label: '', code: '' })}
          style={styles.addButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  extraCode: { gap: 6, marginTop: -spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: -6 },
  title: { flex: 1 },
  addButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
