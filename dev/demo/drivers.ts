import type { AddressFields } from '../../src/modules/address/store/address.types';

/** `street` must be an address of the town. */
export type DemoAddress = Partial<AddressFields> & {
  label: string;
  street: string;
  shared?: boolean;
  confirmationCount?: number;
};

export interface DemoDriver {
  email: string;
  displayName: string;
  addresses: DemoAddress[];
}

export const DEMO_PASSWORD = 'open-the-gate';

/** The first four stops lie along DEMO_ROUTE. */
export const DEMO_DRIVER: DemoDriver = {
  email: 'demo@example.com',
  displayName: 'Sam Rivera',
  addresses: [
    {
      label: 'Maple Court',
      street: '1324 Maple Ave',
      unitInfo: 'Bldg C',
      gateCode: '#4821',
      extraCodes: [
        { label: 'Package room', code: '7719' },
        { label: 'Elevator', code: '30*' },
      ],
      instructions:
        'Use the north gate on Birch St. The keypad is on the left.',
      privateNotes: 'Dog in 3C barks but is friendly.',
      shared: true,
      confirmationCount: 3,
    },
    {
      label: 'Oak Hill Dental',
      street: '1349 Oak Hill Rd',
      unitInfo: 'Suite 210',
      gateCode: '2580',
      instructions: 'Closed for lunch from 12 to 1.',
    },
    {
      label: 'Riverside Lofts',
      street: '1684 Canal St',
      unitInfo: 'Unit 5B',
      gateCode: '0071*',
      instructions: 'Loading bay is behind the building.',
    },
    {
      label: 'The Willows',
      street: '905 Willow Bend Dr',
      gateCode: '#1993',
      alertDistanceFt: 1320,
    },
    {
      label: 'Juniper Flats',
      street: '821 Juniper Ave',
      unitInfo: 'Rear entrance',
      gateCode: '6042',
    },
    {
      label: 'Harbor Storage',
      street: '304 Harbor Way',
      unitInfo: 'Gate 2',
      gateCode: '*5566#',
      alertEnabled: false,
    },
  ],
};

export const DEMO_CONTRIBUTORS: DemoDriver[] = [
  {
    email: 'nightroute@example.com',
    displayName: 'NightRoute',
    addresses: [
      {
        label: 'Birchwood',
        street: '1012 Birch St',
        unitInfo: 'Birchwood Commons',
        gateCode: '#7305',
        extraCodes: [{ label: 'Mail room', code: '2468' }],
        instructions:
          'Visitor lane on the right. Wait for the beep before typing.',
        confirmationCount: 3,
      },
      {
        label: 'Quarry',
        street: '1217 Quarry Ln',
        unitInfo: 'Quarry Ridge',
        gateCode: '*0460',
        confirmationCount: 1,
      },
    ],
  },
  {
    email: 'marisol@example.com',
    displayName: 'Marisol V.',
    addresses: [
      {
        label: 'Station',
        street: '700 Station Rd',
        unitInfo: 'Station Yards, east gate',
        gateCode: '1188#',
        instructions: 'The west gate is exit only.',
        confirmationCount: 2,
      },
      {
        label: 'Church',
        street: '1168 Church St',
        unitInfo: 'Steeple View',
        gateCode: '4400',
        confirmationCount: 3,
      },
    ],
  },
  {
    email: 'dev@example.com',
    displayName: 'BoxTruckDev',
    addresses: [
      {
        label: 'Elm',
        street: '1600 Elm St',
        unitInfo: 'Elm Street Flats',
        gateCode: '9021',
      },
      {
        label: 'Market',
        street: '1121 Market St',
        unitInfo: 'Market Square Tower',
        gateCode: '#0258',
        extraCodes: [{ label: 'Freight elevator', code: '77#' }],
        instructions: 'Sign in at the front desk after 6 pm.',
        confirmationCount: 2,
      },
    ],
  },
  {
    email: 'tamika@example.com',
    displayName: 'Tamika J.',
    addresses: [
      {
        label: 'Laurel',
        street: '1096 Laurel Ave',
        unitInfo: 'Laurel Gardens',
        gateCode: '3131*',
        confirmationCount: 1,
      },
      {
        label: 'Lakeview',
        street: '544 Lakeview Dr',
        unitInfo: 'Lakeview Villas',
        gateCode: '#8080',
        instructions: 'The gate opens outward. Stay behind the line.',
        confirmationCount: 2,
      },
    ],
  },
];
