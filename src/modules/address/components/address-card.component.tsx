import { memo, type ReactNode } from 'react';
import { StopCard } from '../../../shared/components';
import { formatCoordinates } from '../../../shared/geo';
import { useDistanceText } from '../../location/hooks/distance-text.hook';
import type { SavedAddress } from '../store/address.types';
import { AddressBadges } from './address-badges.component';

interface AddressCardProps {
  address: SavedAddress;
  onPress: (addressId: string) => void;
}

/** Subscribes to its own distance text, so a fix re-renders only the cards whose text changed. */
export const AddressCard = memo(function AddressCardContent({
  address,
  onPress,
}: AddressCardProps): ReactNode {
  const distanceText = useDistanceText(address);
  return (
    <StopCard
      title={address.label}
      subtitleParts={[
        address.street || formatCoordinates(address),
        address.unitInfo,
      ]}
      code={address.gateCode}
      distanceText={distanceText}
      onPress={() => onPress(address.id)}
    >
      <AddressBadges address={address} />
    </StopCard>
  );
});
