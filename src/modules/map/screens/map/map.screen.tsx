import { type ReactNode, useState } from 'react';
import { useServices } from '../../../../core/services/services.context';
import { useAppSelector } from '../../../../store/hooks';
import { selectIsOnline } from '../../../sync/store/sync.selector';
import { useOwnStops } from '../../hooks/own-stops.hook';
import { CoordinateList } from './coordinate-list.component';
import { StopMap } from './stop-map.component';

export function MapScreen(): ReactNode {
  const { MapView } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const ownStops = useOwnStops();
  const [isSharedVisible, setIsSharedVisible] = useState(false);
  const layers = { ownStops, isSharedVisible, setIsSharedVisible };

  return MapView && isOnline ? (
    <StopMap MapView={MapView} {...layers} />
  ) : (
    <CoordinateList isOnline={isOnline} {...layers} />
  );
}
