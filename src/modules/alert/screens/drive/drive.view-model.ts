import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../../core/services/services.context';
import { showToast } from '../../../../shared/components';
import {
  FEET_PER_MILE,
  formatDistance,
  getDistanceFt,
} from '../../../../shared/geo';
import { useAppSelector } from '../../../../store/hooks';
import { useRuntime } from '../../../../store/runtime.context';
import type { SavedAddress } from '../../../address/store/address.types';
import {
  type GpsSignal,
  useGpsSignal,
} from '../../../location/hooks/gps-signal.hook';
import { useLocationAccess } from '../../../location/hooks/location-access.hook';
import { selectPosition } from '../../../location/store/location.selector';
import { selectSettings } from '../../../settings/store/settings.selector';
import type { AlertPhase } from '../../alert.types';
import { useMonitoringControls } from '../../hooks/monitoring-controls.hook';
import {
  selectAlertStates,
  selectIsMonitoring,
  selectIsSpeechMuted,
  selectNearestStops,
} from '../../store/alert.selector';

const NEARBY_DISTANCE_FT = 2 * FEET_PER_MILE;

export interface DriveStop {
  address: SavedAddress;
  phase: AlertPhase;
  distanceFt: number;
  distanceText: string;
}

export type DriveContent =
  | { kind: 'noAccess' }
  | { kind: 'noPosition' }
  | { kind: 'noStopsNearby'; distantStop?: DriveStop }
  | { kind: 'stop'; stop: DriveStop; nextStop?: DriveStop };

interface DriveViewModel {
  content: DriveContent;
  gpsSignal: GpsSignal;
  isMonitoring: boolean;
  startMonitoring(): void;
  requestAccess(): void;
  repeatAlert(stop: DriveStop): void;
  openAddress(stop: DriveStop): void;
  saveCurrentPosition(): void;
  closeScreen(): void;
}

export function useDriveViewModel(): DriveViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store, alertMonitor } = useRuntime();
  const { hasAccess, requestAccess } = useLocationAccess();
  const { startMonitoring } = useMonitoringControls();
  const content = useDriveContent(hasAccess);
  const gpsSignal = useGpsSignal();
  const isMonitoring = useAppSelector(selectIsMonitoring);
  useWakeLock();

  async function repeatAlert({
    address,
    phase,
    distanceFt,
  }: DriveStop): Promise<void> {
    await alertMonitor.refreshDeliveryStatus();
    if (selectIsSpeechMuted(store.getState())) {
      showToast(t('alert.drive.silenced'), 'info');
      return;
    }
    await alertMonitor.repeatAlert({
      type: phase === 'arrived' ? 'arrival' : 'approach',
      addressId: address.id,
      label: address.label,
      gateCode: address.gateCode,
      distanceFt,
    });
  }

  return {
    content,
    gpsSignal,
    isMonitoring,
    startMonitoring,
    requestAccess,
    repeatAlert,
    openAddress: ({ address }) =>
      navigation.navigate('AddressDetail', { addressId: address.id }),
    saveCurrentPosition: () =>
      navigation.navigate('AddressEditor', { mode: 'currentPosition' }),
    closeScreen: navigation.goBack,
  };
}

function useDriveContent(hasAccess: boolean): DriveContent {
  const position = useAppSelector(selectPosition);
  const nearestAddresses = useAppSelector(selectNearestStops);
  const alertStates = useAppSelector(selectAlertStates);
  const { units } = useAppSelector(selectSettings);
  if (!hasAccess) {
    return { kind: 'noAccess' };
  }
  if (!position) {
    return { kind: 'noPosition' };
  }
  const stops = nearestAddresses.map((address): DriveStop => {
    const distanceFt = getDistanceFt(position, address);
    return {
      address,
      phase: alertStates[address.id]?.phase ?? 'outside',
      distanceFt,
      distanceText: formatDistance(distanceFt, units),
    };
  });
  const [stop, nextStop] = stops.filter(
    ({ distanceFt }) => distanceFt <= NEARBY_DISTANCE_FT,
  );
  return stop
    ? { kind: 'stop', stop, nextStop }
    : { kind: 'noStopsNearby', distantStop: stops[0] };
}

function useWakeLock(): void {
  const { wakeLock } = useServices();
  useFocusEffect(
    useCallback(() => {
      wakeLock.acquire();
      return () => wakeLock.release();
    }, [wakeLock]),
  );
}
