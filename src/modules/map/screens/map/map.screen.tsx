import { type ReactNode, useMemo, useState } from 'react';
import { useServices } from '../../../../core/services/services.context';
import { useAppSelector } from '../../../../store/hooks';
import { selectAddresses } from '../../../address/store/address.selector';
import { selectIsOnline } from '../../../sync/store/sync.selector';
import { createOwnStops } from '../../utils/map-stop.util';
import { CoordinateList } from './coordinate-list.component';
import { StopMap } from './stop-map.component';

export function MapScreen(): ReactNode {
  const { MapView } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const addresses = useAppSelector(selectAddresses);
  const ownStops = useMemo(() => createOwnStops(addresses), [addresses]);
  const [isSharedVisible, setIsSharedVisible] = useState(false);
  const layers = { ownStops, isSharedVisible, setIsSharedVisible };

  return MapView && isOnline ? (
    <StopMap MapView={MapView} {...layers} />
  ) : (
    <CoordinateList isOnline={isOnline} {...layers} />
  );
}
