import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '../../../core/services';
import type { Alert } from '../alert.types';
import { monitoringStopped } from './alert.slice';

export interface DeliveryStatus {
  notificationPermission: NotificationPermission;
  isSilenced: boolean;
}

export interface InAppAlert extends Alert {
  firedAt: number;
}

export interface AlertDeliveryState extends DeliveryStatus {
  hasSpeechFailed: boolean;
  /** The latest alert that could not be shown as a notification. */
  inAppAlert: InAppAlert | null;
}

// Optimistic values, so that no warning appears before the first read.
const initialState: AlertDeliveryState = {
  notificationPermission: 'granted',
  isSilenced: false,
  hasSpeechFailed: false,
  inAppAlert: null,
};

const alertDeliverySlice = createSlice({
  name: 'alertDelivery',
  initialState,
  reducers: {
    deliveryStatusRead(state, { payload }: PayloadAction<DeliveryStatus>) {
      state.notificationPermission = payload.notificationPermission;
      state.isSilenced = payload.isSilenced;
    },
    speechEnded(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasSpeechFailed = payload.hasFailed;
    },
    inAppAlertShown(state, { payload }: PayloadAction<InAppAlert>) {
      state.inAppAlert = payload;
    },
    inAppAlertDismissed(state) {
      state.inAppAlert = null;
    },
  },
  extraReducers(builder) {
    builder.addCase(monitoringStopped, state => {
      state.inAppAlert = null;
    });
  },
});

export const {
  deliveryStatusRead,
  speechEnded,
  inAppAlertShown,
  inAppAlertDismissed,
} = alertDeliverySlice.actions;
export const alertDeliveryReducer = alertDeliverySlice.reducer;
