import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  FormTextField,
  IconButton,
  TextButton,
} from '../../../../../shared/components';
import { sizes, spacing } from '../../../../../shared/theme';
import { ADDRESS_LIMITS } from '../../../address.constant';
import type { AddressForm } from '../address-form.schema';

export function ExtraCodeFields({ form }: { form: AddressForm }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'extraCodes',
  });
  return (
    <View style={styles.list}>
      {fields.map((field, index) => (
        <View key={field.id} style={styles.row}>
          <View style={styles.labelField}>
            <FormTextField
              control={control}
              name={`extraCodes.${index}.label`}
              label={t('address.editor.extraLabel', { number: index + 1 })}
              isLabelHidden
              placeholder={t('address.editor.extraLabelPlaceholder')}
              returnKeyType="next"
              onSubmitEditing={() => form.setFocus(`extraCodes.${index}.code`)}
            />
          </View>
          <View style={styles.codeField}>
            <FormTextField
              control={control}
              name={`extraCodes.${index}.code`}
              label={t('address.editor.extraCode', { number: index + 1 })}
              isLabelHidden
              placeholder={t('address.editor.extraCodePlaceholder')}
              isCode
              returnKeyType="done"
            />
          </View>
          <IconButton
            icon="remove-circle-outline"
            color="danger"
            label={t('address.editor.removeExtraCode', { number: index + 1 })}
            onPress={() => remove(index)}
            style={styles.removeButton}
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
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  labelField: { flex: 4 },
  codeField: { flex: 3 },
  removeButton: { height: sizes.control, marginHorizontal: -spacing.sm },
  addButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
