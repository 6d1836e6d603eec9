import { StyleSheet } from 'react-native';
import { brandColors, radius, spacing } from '../../shared/theme';

/** Every marker is a square touch target that fits a selected pin. */
export const MARKER_SIZE = 52;

/** Appended to a `#RRGGBB` colour. */
export const FILL_ALPHA = '26';

const CLUSTER_DIAMETER = 38;
const POSITION_DIAMETER = 18;
const HALO_DIAMETER = 40;

export const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pinMarker: { justifyContent: 'flex-end' },
  cluster: {
    minWidth: CLUSTER_DIAMETER,
    height: CLUSTER_DIAMETER,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: brandColors.white,
    backgroundColor: brandColors.blue,
  },
  clusterCount: { color: brandColors.white },
  positionHalo: {
    width: HALO_DIAMETER,
    height: HALO_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: brandColors.blue + FILL_ALPHA,
  },
  position: {
    width: POSITION_DIAMETER,
    height: POSITION_DIAMETER,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: brandColors.white,
    backgroundColor: brandColors.blue,
  },
});
