import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Coordinates } from '../../../../shared/geo';
import { ALERT_DISTANCES_FT } from '../../../alert/utils/alert-distance.util';
import { ADDRESS_LIMITS } from '../../address.constant';
import type { AddressFields } from '../../store/address.types';

export interface AddressFormValues extends Omit<AddressFields, 'lat' | 'lng'> {
  coordinates: Coordinates | null;
  shared: boolean;
}

export interface ValidAddressFormValues extends AddressFormValues {
  coordinates: Coordinates;
}

export type AddressForm = UseFormReturn<
  AddressFormValues,
  unknown,
  ValidAddressFormValues
>;

export const EMPTY_FORM_VALUES: AddressFormValues = {
  label: '',
  street: '',
  coordinates: null,
  unitInfo: '',
  gateCode: '',
  extraCodes: [],
  instructions: '',
  privateNotes: '',
  alertEnabled: true,
  alertDistanceFt: null,
  shared: false,
};

/** A list or a pair of coordinates counts as one value. */
export function getChangedValues(
  initialValues: AddressFormValues,
  values: ValidAddressFormValues,
): Partial<ValidAddressFormValues> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        JSON.stringify(value) !==
        JSON.stringify(initialValues[name as keyof AddressFormValues]),
    ),
  );
}

export function createAddressFormSchema(
  t: TFunction,
): z.ZodType<ValidAddressFormValues, AddressFormValues> {
  // An error, not TextInput's `maxLength`, which would truncate pasted text without notice.
  function createTextSchema(maxLength: number): z.ZodString {
    return z
      .string()
      .trim()
      .max(maxLength, t('address.editor.tooLong', { maxLength }));
  }

  const extraCodeSchema = z
    .object({
      label: createTextSchema(ADDRESS_LIMITS.extraCodeLabel),
      code: createTextSchema(ADDRESS_LIMITS.code),
    })
    .refine(extra => extra.code !== '' || extra.label === '', {
      path: ['code'],
      error: t('address.editor.codeRequired'),
    });

  return z.object({
    label: createTextSchema(ADDRESS_LIMITS.label).min(
      1,
      t('address.editor.labelRequired'),
    ),
    street: createTextSchema(ADDRESS_LIMITS.street),
    coordinates: z
      .object({ lat: z.number(), lng: z.number() })
      .nullable()
      .refine(
        coordinates => coordinates !== null,
        t('address.editor.pinRequired'),
      ),
    unitInfo: createTextSchema(ADDRESS_LIMITS.unitInfo),
    gateCode: createTextSchema(ADDRESS_LIMITS.code),
    extraCodes: z
      .array(extraCodeSchema)
      .transform(extraCodes => extraCodes.filter(extra => extra.code !== '')),
    instructions: createTextSchema(ADDRESS_LIMITS.instructions),
    privateNotes: createTextSchema(ADDRESS_LIMITS.privateNotes),
    alertEnabled: z.boolean(),
    alertDistanceFt: z.literal(ALERT_DISTANCES_FT).nullable(),
    shared: z.boolean(),
  });
}
