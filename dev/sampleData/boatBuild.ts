import type { SampleBuildDefinition } from './sampleTypes';

export const BOAT_BUILD: SampleBuildDefinition = {
  project: {
    name: 'Lake Runner',
    type: 'boat',
    year: 1985,
    make: 'Lakeland',
    model: '17',
    vin: null,
    chassisNumber: 'JLD12345C585',
    notes: 'New transom and floor, then a repower.',
  },
  startedDaysAgo: 700,
  donors: [
    {
      year: 1988,
      make: 'Bayrunner',
      model: 'Bowrider',
      vin: null,
      chassisNumber: 'BYR40721D888',
      notes: 'Cracked hull, good motor.',
    },
  ],
  partsByCategory: {
    Hull: [
      ['Transom core', 'installed', 264, 38, 'Harbor Marine', 'TC-150'],
      ['Rub rail', 'on_hand', 189, 16, 'Harbor Marine', 'RR-50B'],
      ['Windshield', 'on_hand', 75, 26, 'Bayrunner'],
    ],
    Engine: [
      ['Outboard motor', 'installed', 900, 265, 'Bayrunner', '90-ELPT'],
      ['Propeller', 'at_shop', 95, 4.2, 'Bayrunner', '13x19'],
      ['Impeller kit', 'installed', 42.5, 0.6, 'Harbor Marine', 'IK-3217'],
    ],
    Electrical: [
      ['Bilge pump', 'installed', 48.99, 1.2, 'Harbor Marine', 'BP-800'],
      ['Navigation light', 'ordered', 61, 1, 'Harbor Marine', 'NL-22', 2],
      ['Switch panel', 'needed', 79, 0.9, 'Harbor Marine', 'SP-6'],
    ],
    Rigging: [
      ['Steering cable', 'on_hand', 138, 7, 'Harbor Marine', 'SC-14'],
      ['Cleat', 'installed', 36, 2, 'Bayrunner', undefined, 4],
    ],
    Trailer: [
      ['Wheel bearing kit', 'installed', 33.8, 1.9, 'Hilltop Auto', 'BK-100', 2],
      ['Winch', 'needed', 54, 8, 'Harbor Marine'],
    ],
  },
};
