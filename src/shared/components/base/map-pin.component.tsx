import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { brandColors } from '../../theme';

export const PIN_PATH =
  'M24 3C12.4 3 3 12.3 3 23.8 3 38 17.6 51 24 57c6.4-6 21-19 21-33.2C45 12.3 35.6 3 24 3Z';
export const PIN_VIEW_BOX = '0 0 48 60';
export const PIN_WIDTH_RATIO = 48 / 60;

const pinColors = {
  own: {
    fill: brandColors.blue,
    outline: brandColors.white,
    dot: brandColors.yellow,
  },
  shared: {
    fill: brandColors.white,
    outline: brandColors.blue,
    dot: brandColors.blue,
  },
};

interface MapPinProps {
  kind: 'own' | 'shared';
  isSelected?: boolean;
}

/** The tip of the pin is at the bottom centre. */
export function MapPin({ kind, isSelected }: MapPinProps): ReactNode {
  const { fill, outline, dot } = pinColors[kind];
  const height = isSelected ? 50 : 36;
  return (
    <Svg
      width={height * PIN_WIDTH_RATIO}
      height={height}
      viewBox={PIN_VIEW_BOX}
    >
      <Path
        d={PIN_PATH}
        fill={fill}
        stroke={outline}
        strokeWidth={4.5}
        strokeLinejoin="round"
      />
      <Circle cx={24} cy={24} r={7} fill={dot} />
    </Svg>
  );
}
