import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { brandColors } from '../../theme';
import { PIN_PATH, PIN_VIEW_BOX, PIN_WIDTH_RATIO } from './map-pin.component';

const KEY_RADIUS = 2.6;
const KEY_COLUMNS = [16, 24, 32];
const KEY_ROWS = [15, 23, 31];

export function Logo({ height }: { height: number }): ReactNode {
  return (
    <Svg
      width={height * PIN_WIDTH_RATIO}
      height={height}
      viewBox={PIN_VIEW_BOX}
    >
      <Path d={PIN_PATH} fill={brandColors.blue} />
      {KEY_ROWS.flatMap(y =>
        KEY_COLUMNS.map(x => (
          <Circle
            key={`${x},${y}`}
            cx={x}
            cy={y}
            r={KEY_RADIUS}
            fill={brandColors.white}
          />
        )),
      )}
      <Circle cx={24} cy={39.5} r={3.1} fill={brandColors.yellow} />
    </Svg>
  );
}
