import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../shared/components';
import { useAppSelector } from '../../../store/hooks';
import { useRuntime } from '../../../store/runtime.context';
import { selectAddressById } from '../../address/store/address.selector';
import { selectSessionStatus } from '../../auth/store/session.selector';
import {
  selectAlertDelivery,
  selectIsMonitoring,
} from '../store/alert.selector';
import { InAppAlertBanner } from './in-app-alert-banner.component';

const STATUS_POLL_INTERVAL_MS = 5000;

/** Shows in-app alerts and opens the address of a pressed notification. Mount it once, after the navigator. */
export function AlertOverlay(): ReactNode {
  const sessionStatus = useAppSelector(selectSessionStatus);
  // The notifier retains a cold-start press until the signed-in routes exist.
  return sessionStatus === 'signedIn' && <SignedInOverlay />;
}

function SignedInOverlay(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store, services } = useRuntime();
  const inAppAlert = useAppSelector(
    state => selectAlertDelivery(state).inAppAlert,
  );

  const openAddress = useCallback(
    (addressId: string) => {
      if (selectAddressById(store.getState(), addressId)) {
        navigation.navigate('AddressDetail', { addressId });
      } else {
        showToast(t('alert.addressRemoved'), 'info');
      }
    },
    [navigation, store, t],
  );

  useEffect(
    () => services.notifier.onPress(openAddress),
    [services, openAddress],
  );
  useStatusPolling();

  return (
    inAppAlert && <InAppAlertBanner alert={inAppAlert} onOpen={openAddress} />
  );
}

/** The ringer state can change while the app stays in the foreground, and it has no change event. */
function useStatusPolling(): void {
  const { alertMonitor, services } = useRuntime();
  const isMonitoring = useAppSelector(selectIsMonitoring);
  useEffect(() => {
    if (!isMonitoring) {
      return;
    }
    const interval = setInterval(() => {
      if (services.lifecycle.isForeground()) {
        alertMonitor.refreshDeliveryStatus();
      }
    }, STATUS_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [alertMonitor, services, isMonitoring]);
}
