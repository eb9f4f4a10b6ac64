import type { ProjectType } from '../../domain/projectTypes';

/** A side view in a 120 x 64 view box. */
interface VehicleShape {
  /** Filled with the even-odd rule, so inner subpaths are windows. */
  bodyPath: string;
  strokePath?: string;
  wheels: { x: number; y: number; radius: number; tireWidth: number }[];
}

export const VEHICLE_VIEW_BOX = { width: 120, height: 64 };

function createWheels(xPositions: number[], y: number, radius: number, tireWidth: number): VehicleShape['wheels'] {
  return xPositions.map((x) => ({ x, y, radius, tireWidth }));
}

export const VEHICLE_SHAPES: Record<ProjectType, VehicleShape> = {
  car: {
    bodyPath:
      'M4 43V33q0-3 4-3l20-2 15-11q3-2 7-2h19q4 0 7 3l10 10 25 3q5 1 5 5v7q0 3-3 3h-9a12 12 0 0 0-24 0H41a12 12 0 0 0-24 0H7q-3 0-3-3ZM37 28l11-9h9v9ZM60 19h11l9 9H60Z',
    wheels: createWheels([29, 92], 46, 7, 5),
  },
  truck: {
    bodyPath:
      'M4 43V26h46V13q0-3 3-3h20q3 0 5 3l9 13 24 2q5 1 5 5v10q0 2-2 2h-8a13 13 0 0 0-26 0H41a13 13 0 0 0-26 0H6q-2 0-2-2ZM55 14h18l8 12H55Z',
    wheels: createWheels([28, 93], 46, 8, 6),
  },
  boat: {
    bodyPath:
      'M17 32l99-5q-8 17-26 20H20ZM52 28l5-13h13l15 11ZM60 18l-3 7 19-1-7-6ZM5 22h9q2 0 2 2v9h-3v14H9V33H4V24q0-2 1-2Z',
    strokePath: 'M8 54q6.500-5 13 0t13 0 13 0 13 0 13 0 13 0 13 0 13 0',
    wheels: [],
  },
  atv: {
    bodyPath: 'M15 31q4-8 14-8h24l7 2 7-6h12l5 4q17-1 22 9l-2 2q-8-7-17-6-14 2-17 18H51q-2-16-16-18-10-1-18 5Z',
    strokePath: 'M77 19l-6-11h-9M16 17h14M90 18h12M36 20h16',
    wheels: createWheels([33, 88], 45, 9.5, 9),
  },
  dirtbike: {
    bodyPath: 'M10 15l28 4h20l10-4 12 1 2 6-12 10v11l-4 3H54l-8-14-13-7ZM85 20q13-4 24 2l-22 3Z',
    strokePath: 'M96 45L80 7h-9M25 45l28-4',
    wheels: createWheels([25, 96], 45, 14, 4),
  },
  motorcycle: {
    bodyPath:
      'M17 27q0-8 9-8l5 4h20v5ZM53 27q0-10 12-10h12l4 10ZM52 31h22l-3 15q-1 2-3 2H52q-3 0-3-3ZM87 17q6-3 7-2v9q-2 1-7-3Z',
    strokePath: 'M96 44L81 11h-9M25 44l12-16M25 44h25M62 52H40',
    wheels: createWheels([25, 96], 44, 12.5, 5),
  },
};
