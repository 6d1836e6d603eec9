/** Maximum text lengths, and the maximum number of extra codes. The API enforces the same. */
export const ADDRESS_LIMITS = {
  label: 60,
  street: 200,
  unitInfo: 200,
  code: 40,
  extraCodeLabel: 30,
  extraCodeCount: 10,
  instructions: 1000,
  privateNotes: 2000,
};
