import type { AddressFields } from '../src/modules/address/store/address.types';

export function buildAddressFields(
  changes: Partial<AddressFields> = {},
): AddressFields {
  return {
    label: 'Maple Court',
    street: '1420 Maple Ave',
    lat: 42.37,
    lng: -71.1,
    unitInfo: '',
    gateCode: '#4821',
    extraCodes: [],
    instructions: '',
    privateNotes: '',
    alertEnabled: true,
    alertDistanceFt: null,
    ...changes,
  };
}
