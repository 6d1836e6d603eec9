import type { ReactElement } from 'react';
import { useTheme } from '../../src/shared/theme';
import {
  AREAS,
  BLOCK_CENTERS_FT,
  getStreetPoint,
  GRID_ANGLE_DEGREES,
  type Point,
  rotatePoint,
  type Street,
  STREETS,
  TOWN_SIZE_FT,
} from '../demo/town';

const PALETTES = {
  light: {
    land: '#E9EEF4',
    street: '#FFFFFF',
    park: '#D0EBD8',
    water: '#BFDFF3',
    label: '#73839A',
  },
  dark: {
    land: '#131C2C',
    street: '#27344A',
    park: '#15322A',
    water: '#12304A',
    label: '#8494AB',
  },
};

const MIN_STREET_SCALE = 0.01;
const MIN_LABEL_SCALE = 0.08;

interface TownDrawingProps {
  /** Projected feet. */
  center: Point;
  /** Pixels per foot. */
  scale: number;
}

/** Draws around its origin. The grid repeats without names, so any position has streets. */
export function TownDrawing({ center, scale }: TownDrawingProps): ReactElement {
  const palette = PALETTES[useTheme().scheme];
  const gridCenter = rotatePoint(center, -GRID_ANGLE_DEGREES);
  const column = Math.floor(gridCenter.x / TOWN_SIZE_FT);
  const row = Math.floor(gridCenter.y / TOWN_SIZE_FT);

  function getPixelPosition({ x, y }: Point): Point {
    return { x: (x - gridCenter.x) * scale, y: (gridCenter.y - y) * scale };
  }

  function drawTile(tileColumn: number, tileRow: number): ReactElement {
    const origin = getPixelPosition({
      x: tileColumn * TOWN_SIZE_FT,
      y: tileRow * TOWN_SIZE_FT,
    });
    return (
      <g
        key={`${tileColumn},${tileRow}`}
        transform={`translate(${origin.x} ${origin.y}) scale(${scale} ${-scale})`}
      >
        {STREETS.map(({ name, axis, offsetFt, isMain }) => (
          <path
            key={name}
            d={
              axis === 'x'
                ? `M0 ${offsetFt}H${TOWN_SIZE_FT}`
                : `M${offsetFt} 0V${TOWN_SIZE_FT}`
            }
            stroke={palette.street}
            strokeWidth={(isMain ? 32 : 18) / Math.sqrt(scale)}
          />
        ))}
        {AREAS.map(({ kind, southWest, northEast }, index) => (
          <rect
            key={index}
            x={southWest.x + 45}
            y={southWest.y + 45}
            width={northEast.x - southWest.x - 90}
            height={northEast.y - southWest.y - 90}
            rx={kind === 'water' ? 260 : 24}
            fill={palette[kind]}
          />
        ))}
      </g>
    );
  }

  function drawLabels(
    { name, axis, offsetFt }: Street,
    streetIndex: number,
  ): ReactElement[] {
    // A label in the middle of a block cannot touch the label of a crossing street.
    const blockInterval = scale > 0.3 ? 1 : 4;
    return BLOCK_CENTERS_FT.filter(
      (_, index) => (index + streetIndex) % blockInterval === 0,
    ).map(alongFt => {
      const { x, y } = getPixelPosition(
        getStreetPoint(axis, alongFt, offsetFt),
      );
      return (
        <text
          key={name + alongFt}
          transform={`translate(${x} ${y}) rotate(${axis === 'x' ? 0 : -90})`}
        >
          {name}
        </text>
      );
    });
  }

  return (
    <>
      <rect x="-50%" y="-50%" width="100%" height="100%" fill={palette.land} />
      <g transform={`rotate(${-GRID_ANGLE_DEGREES})`}>
        {scale > MIN_STREET_SCALE &&
          [-1, 0, 1].flatMap(dx =>
            [-1, 0, 1].map(dy => drawTile(column + dx, row + dy)),
          )}
        <g
          fill={palette.label}
          stroke={palette.street}
          strokeWidth={2.5}
          paintOrder="stroke"
          fontFamily="Inter-SemiBold"
          fontSize={9.5}
          textAnchor="middle"
          dominantBaseline="central"
        >
          {scale > MIN_LABEL_SCALE &&
            column === 0 &&
            row === 0 &&
            STREETS.flatMap(drawLabels)}
        </g>
      </g>
    </>
  );
}
