import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type {
  MapMarker,
  MapRegion,
  MapViewHandle,
} from '../../../../../core/services';
import { useServices } from '../../../../../core/services/services.context';
import {
  AppText,
  FieldError,
  Icon,
  Notice,
} from '../../../../../shared/components';
import { type Coordinates, formatCoordinates } from '../../../../../shared/geo';
import { createStyleHook, radius, spacing } from '../../../../../shared/theme';
import { useRuntime } from '../../../../../store/runtime.context';
import { selectPosition } from '../../../../location/store/location.selector';
import { selectAddresses } from '../../../store/address.selector';
import type { AddressForm } from '../address-form.schema';

const STREET_LEVEL_DELTAS = { latDelta: 0.002, lngDelta: 0.002 };
const COUNTRY_REGION: MapRegion = {
  lat: 39,
  lng: -98,
  latDelta: 25,
  lngDelta: 50,
};

interface PinFieldProps {
  control: AddressForm['control'];
  /** The street text changed after the pin was set. */
  isUnconfirmed: boolean;
  onMove: (coordinates: Coordinates) => void;
}

export function PinField({
  control,
  isUnconfirmed,
  onMove,
}: PinFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { store } = useRuntime();
  const { field, fieldState } = useController({ control, name: 'coordinates' });
  const pin = field.value;
  const mapRef = useRef<MapViewHandle>(null);
  const [initialRegion] = useState(() => {
    const state = store.getState();
    const center = pin ?? selectPosition(state) ?? selectAddresses(state)[0];
    return center ? getStreetRegion(center) : COUNTRY_REGION;
  });

  useEffect(() => {
    if (pin) {
      mapRef.current?.moveToRegion(getStreetRegion(pin));
    }
  }, [pin]);

  const markers: MapMarker[] = pin
    ? [
        {
          ...pin,
          id: 'pin',
          kind: 'own',
          isDraggable: true,
          accessibilityLabel: t('address.editor.pin'),
        },
      ]
    : [];

  return (
    <View style={styles.field}>
      {MapView && (
        <View style={[styles.map, fieldState.invalid && styles.invalid]}>
          <MapView
            ref={mapRef}
            initialRegion={initialRegion}
            markers={markers}
            onPress={onMove}
            onMarkerDragEnd={onMove}
          />
          <View style={styles.hint}>
            <AppText variant="badge" color="link" maxFontSizeMultiplier={1.2}>
              {t(pin ? 'address.editor.dragPin' : 'address.editor.tapMap')}
            </AppText>
          </View>
        </View>
      )}
      {pin && isUnconfirmed && (
        <Notice
          icon="pin-outline"
          tone="warning"
          message={t('address.editor.pinUnchanged')}
        />
      )}
      {pin && !isUnconfirmed && (
        <View style={styles.coordinates}>
          <Icon name="checkmark-circle" size={16} color="success" />
          <AppText
            variant="secondary"
            color="textMuted"
            style={styles.coordinatesText}
          >
            {t('address.editor.pinnedAt', {
              coordinates: formatCoordinates(pin),
            })}
          </AppText>
        </View>
      )}
      {fieldState.error?.message && (
        <FieldError message={fieldState.error.message} />
      )}
    </View>
  );
}

function getStreetRegion({ lat, lng }: Coordinates): MapRegion {
  return { lat, lng, ...STREET_LEVEL_DELTAS };
}

const useStyles = createStyleHook(colors => ({
  field: { gap: 6 },
  map: {
    height: 168,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  invalid: { borderColor: colors.danger },
  // The map's own logo and legal link occupy the bottom edge.
  hint: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    maxWidth: '94%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  coordinates: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  coordinatesText: { flex: 1 },
}));
