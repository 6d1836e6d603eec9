import { createAction } from '@reduxjs/toolkit';
import type { Language } from '../shared/i18n';

/** Returns every per-user slice to its initial state, with the phone's language. */
export const userDataReset = createAction<{ language: Language }>(
  'store/userDataReset',
);
