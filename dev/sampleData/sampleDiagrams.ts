import type { WIRE_COLORS } from '@fendertag/frontend/src/domain/wiring/wireColors';

type ColorName = keyof typeof WIRE_COLORS;

export interface SampleDiagram {
  name: string;
  daysAgo: number;
  components: [label: string, x: number, y: number, pinLabels: string[], partName?: string][];
  wires: [
    fromLabel: string,
    fromPin: number,
    toLabel: string,
    toPin: number,
    colors: [color: ColorName, stripe?: ColorName],
    gauge: string,
    label?: string,
  ][];
  notes: [x: number, y: number, text: string][];
}

export const RAMBLER_DIAGRAMS: SampleDiagram[] = [
  {
    name: 'Charging circuit',
    daysAgo: 52,
    components: [
      ['Alternator', 0, 32, ['B+', 'Field', 'Ground'], 'Alternator'],
      ['Battery', 224, 0, ['Positive', 'Negative'], 'Battery'],
      ['Regulator', 224, 208, ['Field', 'Ground', 'Ignition'], 'Voltage regulator'],
      ['Ignition switch', 0, 368, ['Run', 'Start'], 'Ignition switch'],
    ],
    wires: [
      ['Alternator', 1, 'Battery', 1, ['Red'], '8 AWG'],
      ['Alternator', 2, 'Regulator', 1, ['Green', 'White'], '16 AWG'],
      ['Alternator', 3, 'Regulator', 2, ['Black'], '14 AWG'],
      ['Ignition switch', 1, 'Regulator', 3, ['Yellow'], '16 AWG'],
    ],
    notes: [[192, 448, 'Fusible link sits 6 in from the battery']],
  },
  {
    name: 'Headlight relays',
    daysAgo: 21,
    components: [
      ['Fuse block', 0, 0, ['F3 20 A', 'F4 20 A', 'F5 5 A'], 'Fuse block'],
      ['Light switch', 0, 176, ['Feed', 'Head']],
      ['Dimmer', 0, 320, ['Common', 'Low', 'High']],
      ['Low relay', 272, 0, ['30', '86', '87', '85']],
      ['High relay', 272, 240, ['30', '86', '87', '85']],
      ['Left lamp', 560, 0, ['Low', 'High', 'Ground'], 'Headlight'],
      ['Right lamp', 560, 176, ['Low', 'High', 'Ground'], 'Headlight'],
      ['Body ground', 560, 368, ['Lamps', 'Relays']],
    ],
    wires: [
      ['Fuse block', 1, 'Low relay', 1, ['Red'], '12 AWG', 'Low beam feed'],
      ['Fuse block', 2, 'High relay', 1, ['Red', 'White'], '12 AWG', 'High beam feed'],
      ['Fuse block', 3, 'Light switch', 1, ['Orange'], '18 AWG'],
      ['Light switch', 2, 'Dimmer', 1, ['Light blue'], '18 AWG'],
      ['Dimmer', 2, 'Low relay', 2, ['Grey'], '18 AWG'],
      ['Dimmer', 3, 'High relay', 2, ['Grey', 'Black'], '18 AWG'],
      ['Low relay', 3, 'Left lamp', 1, ['Tan'], '14 AWG'],
      ['Low relay', 3, 'Right lamp', 1, ['Tan'], '14 AWG'],
      ['High relay', 3, 'Left lamp', 2, ['Green'], '14 AWG'],
      ['High relay', 3, 'Right lamp', 2, ['Green'], '14 AWG'],
      ['Low relay', 4, 'Body ground', 2, ['Black'], '18 AWG'],
      ['High relay', 4, 'Body ground', 2, ['Black'], '18 AWG'],
      ['Left lamp', 3, 'Body ground', 1, ['Black'], '14 AWG'],
      ['Right lamp', 3, 'Body ground', 1, ['Black'], '14 AWG'],
    ],
    notes: [[256, 464, 'Both relays are on the radiator support, behind the battery']],
  },
  {
    name: 'Starting circuit',
    daysAgo: 40,
    components: [
      ['Battery', 0, 0, ['Negative', 'Positive'], 'Battery'],
      ['Starter motor', 224, 0, ['Case', 'Post'], 'Starter motor'],
      ['Solenoid', 224, 160, ['Starter', 'Battery', 'S']],
      ['Ignition switch', 0, 304, ['Feed', 'Start'], 'Ignition switch'],
    ],
    wires: [
      ['Battery', 2, 'Solenoid', 2, ['Red'], '2 AWG'],
      ['Ignition switch', 1, 'Solenoid', 2, ['Yellow'], '10 AWG', 'Main feed'],
      ['Ignition switch', 2, 'Solenoid', 3, ['Light blue', 'Red'], '14 AWG'],
      ['Solenoid', 1, 'Starter motor', 2, ['White'], '2 AWG'],
      ['Battery', 1, 'Starter motor', 1, ['Black'], '2 AWG'],
    ],
    notes: [[208, 384, 'The ground strap goes under the top starter bolt']],
  },
];

export const BOAT_DIAGRAMS: SampleDiagram[] = [
  {
    name: 'Bilge pump and lights',
    daysAgo: 75,
    components: [
      ['Battery', 0, 128, ['Positive', 'Negative']],
      ['Switch panel', 224, 0, ['Feed', 'Nav lights', 'Bilge'], 'Switch panel'],
      ['Float switch', 224, 176, ['Feed', 'Pump']],
      ['Negative bus', 224, 320, ['Battery', 'Lights', 'Pump']],
      ['Bow light', 464, 32, ['Positive', 'Negative'], 'Navigation light'],
      ['Bilge pump', 464, 176, ['Manual', 'Auto', 'Negative'], 'Bilge pump'],
    ],
    wires: [
      ['Battery', 1, 'Switch panel', 1, ['Red'], '10 AWG'],
      ['Battery', 1, 'Float switch', 1, ['Red'], '14 AWG'],
      ['Battery', 2, 'Negative bus', 1, ['Yellow'], '10 AWG'],
      ['Switch panel', 2, 'Bow light', 1, ['Grey'], '16 AWG'],
      ['Switch panel', 3, 'Bilge pump', 1, ['Brown', 'White'], '14 AWG'],
      ['Float switch', 2, 'Bilge pump', 2, ['Brown'], '14 AWG'],
      ['Bow light', 2, 'Negative bus', 2, ['Yellow'], '16 AWG'],
      ['Bilge pump', 3, 'Negative bus', 3, ['Yellow'], '14 AWG'],
    ],
    notes: [[0, 400, 'The float switch is always live. Its 5 A fuse is at the battery.']],
  },
];
