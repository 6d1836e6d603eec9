import { type Coordinates, FEET_PER_MILE } from '../../src/shared/geo';

/** Feet, with y pointing up. */
export interface Point {
  x: number;
  y: number;
}

export interface Street {
  name: string;
  /** The grid axis that the street runs along. */
  axis: 'x' | 'y';
  /** The street's position on the other axis. */
  offsetFt: number;
  isMain: boolean;
}

export const TOWN_SIZE_FT = 12_800;
export const GRID_ANGLE_DEGREES = 12;

const SOUTH_WEST_CORNER: Coordinates = { lat: 40.21, lng: -83.41 };
const FEET_PER_LAT_DEGREE = 69.09 * FEET_PER_MILE;
const FEET_PER_LNG_DEGREE =
  FEET_PER_LAT_DEGREE * Math.cos((SOUTH_WEST_CORNER.lat * Math.PI) / 180);
const FEET_PER_HOUSE_NUMBER = 6;
const LAST_HOUSE_NUMBER = TOWN_SIZE_FT / FEET_PER_HOUSE_NUMBER;
const SETBACK_FT = 60;
const BLOCK_SIZE_FT = 640;
const BLOCK_SHIFTS_FT = [0, 70, -50, 110, -30];

const EAST_WEST_NAMES = `Harbor Way, Foundry Rd, Tannery Ln, Millpond Rd,
  Orchard Ave, Linden Ave, Hawthorn Ave, Station Rd, Chestnut Ave, Juniper Ave,
  Market St, Maple Ave, Sycamore Ave, Laurel Ave, Oak Hill Rd, Meadow Ln,
  Prospect Ave, Highland Ave, Willow Bend Dr, Ridge Rd`;
const NORTH_SOUTH_NAMES = `Quarry Ln, Cooper St, Mason St, Alder St, Poplar St,
  Walnut St, Cedar St, Elm St, Spruce St, Church St, Grand Blvd, Canal St,
  School St, Birch St, Aspen St, Garden St, Union St, Heron Dr, Lakeview Dr,
  Fairground Rd`;

function getStreetOffset(index: number): number {
  return index * BLOCK_SIZE_FT + BLOCK_SHIFTS_FT[index % 5]!;
}

export const BLOCK_CENTERS_FT = Array.from(
  { length: TOWN_SIZE_FT / BLOCK_SIZE_FT },
  (_, index) => (getStreetOffset(index) + getStreetOffset(index + 1)) / 2,
);

function createStreets(names: string, axis: Street['axis']): Street[] {
  return names.split(/,\s+/).map((name, index) => ({
    name,
    axis,
    offsetFt: getStreetOffset(index),
    isMain: index % 5 === 0,
  }));
}

export const STREETS = [
  ...createStreets(EAST_WEST_NAMES, 'x'),
  ...createStreets(NORTH_SOUTH_NAMES, 'y'),
];

function getStreet(name: string): Street {
  const street = STREETS.find(candidate => candidate.name === name);
  if (!street) {
    throw new Error(`The town has no street named "${name}"`);
  }
  return street;
}

/** The grid point where a north-south street crosses an east-west street. */
function getCrossing(northSouth: string, eastWest: string): Point {
  return { x: getStreet(northSouth).offsetFt, y: getStreet(eastWest).offsetFt };
}

export const AREAS = (
  [
    ['park', 'Canal St', 'Sycamore Ave', 'School St', 'Laurel Ave'],
    ['park', 'Spruce St', 'Chestnut Ave', 'Church St', 'Market St'],
    ['park', 'Alder St', 'Meadow Ln', 'Walnut St', 'Prospect Ave'],
    ['park', 'Garden St', 'Orchard Ave', 'Union St', 'Hawthorn Ave'],
    ['water', 'Union St', 'Juniper Ave', 'Lakeview Dr', 'Maple Ave'],
    ['water', 'Cedar St', 'Foundry Rd', 'Spruce St', 'Millpond Rd'],
  ] as const
).map(([kind, west, south, east, north]) => ({
  kind,
  southWest: getCrossing(west, south),
  northEast: getCrossing(east, north),
}));

export function getStreetPoint(
  axis: Street['axis'],
  alongFt: number,
  acrossFt: number,
): Point {
  return axis === 'x'
    ? { x: alongFt, y: acrossFt }
    : { x: acrossFt, y: alongFt };
}

export function rotatePoint({ x, y }: Point, degrees: number): Point {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Feet east and north of the town's south-west corner. */
export function projectCoordinates({ lat, lng }: Coordinates): Point {
  return {
    x: (lng - SOUTH_WEST_CORNER.lng) * FEET_PER_LNG_DEGREE,
    y: (lat - SOUTH_WEST_CORNER.lat) * FEET_PER_LAT_DEGREE,
  };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  return {
    lat: SOUTH_WEST_CORNER.lat + y / FEET_PER_LAT_DEGREE,
    lng: SOUTH_WEST_CORNER.lng + x / FEET_PER_LNG_DEGREE,
  };
}

function locateGridPoint(point: Point): Coordinates {
  return unprojectPoint(rotatePoint(point, GRID_ANGLE_DEGREES));
}

function getBuildingPoint(houseNumber: number, street: Street): Point {
  return getStreetPoint(
    street.axis,
    houseNumber * FEET_PER_HOUSE_NUMBER,
    street.offsetFt + (houseNumber % 2 ? -SETBACK_FT : SETBACK_FT),
  );
}

/** `address` is a house number and a street name, as in "1324 Maple Ave". */
export function locateAddress(address: string): Coordinates {
  const street = getStreet(address.replace(/^\d+ /, ''));
  return locateGridPoint(getBuildingPoint(parseInt(address, 10), street));
}

/** Two buildings face each other every 72 ft, except in parks and lakes. */
function hasBuilding(houseNumber: number, street: Street): boolean {
  const { x, y } = getBuildingPoint(houseNumber, street);
  const isInArea = AREAS.some(
    ({ southWest, northEast }) =>
      x > southWest.x && x < northEast.x && y > southWest.y && y < northEast.y,
  );
  return [4, 5].includes(houseNumber % 12) && !isInArea;
}

/** Every building of the town, in OpenAddresses format. */
export function createAddressCsv(): string {
  const rows = ['LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE'];
  for (const street of STREETS) {
    for (let houseNumber = 1; houseNumber <= LAST_HOUSE_NUMBER; houseNumber++) {
      if (hasBuilding(houseNumber, street)) {
        const { lat, lng } = locateGridPoint(
          getBuildingPoint(houseNumber, street),
        );
        rows.push(
          `${lng},${lat},${houseNumber},${street.name},,Larkfield,,OH,43099`,
        );
      }
    }
  }
  return rows.join('\n');
}

export const DEMO_ROUTE = [
  getCrossing('Grand Blvd', 'Market St'),
  getCrossing('Grand Blvd', 'Maple Ave'),
  getCrossing('Aspen St', 'Maple Ave'),
  getCrossing('Aspen St', 'Oak Hill Rd'),
  getCrossing('Canal St', 'Oak Hill Rd'),
  getCrossing('Canal St', 'Willow Bend Dr'),
  getCrossing('Elm St', 'Willow Bend Dr'),
].map(locateGridPoint);

export const START_POSITION = DEMO_ROUTE[0]!;
