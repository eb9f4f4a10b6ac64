import type { ClearanceResult } from '@fendertag/frontend/src/domain/clearance';
import type { TaskPriority } from '@fendertag/frontend/src/domain/tasks';
import type { TimeOfDay } from '@fendertag/frontend/src/domain/timeOfDay';

interface SampleCheck {
  points: [pointA: string, pointB: string];
  valueMm: number;
  minMm: number | null;
  dayOffset: number;
  parts: string[];
  override?: ClearanceResult;
  notes?: string;
}

interface SampleTask {
  title: string;
  priority: TaskPriority;
  dayOffset?: number;
  parts?: string[];
  /** Whether each needed item is done. */
  items?: Record<string, boolean>;
  isDone?: boolean;
}

interface SampleReminder {
  title: string;
  dayOffset: number;
  time: TimeOfDay;
  part?: string;
  task?: string;
}

/** Parts and tasks are referred to by name. Each `dayOffset` counts from today. */
export interface SamplePlan {
  checks: SampleCheck[];
  tasks: SampleTask[];
  reminders: SampleReminder[];
}

export const RAMBLER_PLAN: SamplePlan = {
  checks: [
    {
      points: ['Pulley', 'fan shroud'],
      valueMm: 11,
      minMm: 10,
      dayOffset: -2,
      parts: ['Alternator', 'Fan shroud'],
      notes: 'Measured cold. Check again once the new engine mounts have settled.',
    },
    {
      points: ['Header', 'steering box'],
      valueMm: 6.35,
      minMm: 12.7,
      dayOffset: -5,
      parts: ['Exhaust header', 'Steering box'],
      notes: 'The number 7 tube is the close one. Try a shim under the left mount before denting it.',
    },
    { points: ['Oil pan', 'crossmember'], valueMm: 19.05, minMm: 12.7, dayOffset: -12, parts: ['Oil pan'] },
    {
      points: ['Caliper', 'wheel'],
      valueMm: 4.7625,
      minMm: 3.175,
      dayOffset: -26,
      parts: ['Front caliper'],
      override: 'pass',
      notes: 'Nothing flexes here, and the wheel spins clear with its weights on.',
    },
    { points: ['Rear tire', 'leaf spring'], valueMm: 31.75, minMm: 25.4, dayOffset: -40, parts: ['Tire'] },
    { points: ['Axle', 'bump stop'], valueMm: 88.9, minMm: null, dayOffset: -41, parts: ['Rear axle'] },
  ],
  tasks: [
    {
      title: 'Plumb the brakes',
      priority: 'road_worthy',
      dayOffset: -4,
      parts: ['Master cylinder', 'Brake line kit'],
      items: { 'Proportioning valve': false },
    },
    {
      title: 'First start',
      priority: 'road_worthy',
      dayOffset: 23,
      parts: ['Alternator', 'Battery', 'Carburettor'],
      items: { 'Break-in oil': true, 'Fan belt': false, 'Fuel filter': false },
    },
    { title: 'Front-end alignment', priority: 'road_worthy', parts: ['Steering box'] },
    { title: 'Weld in the floor pans', priority: 'road_worthy', parts: ['Floor pan'], isDone: true },
    { title: 'Hang the rear axle', priority: 'road_worthy', parts: ['Rear axle', 'Leaf spring'], isDone: true },
    { title: 'Paint the engine bay', priority: 'show_worthy', isDone: true },
    {
      title: 'Fit the grille and bumper',
      priority: 'show_worthy',
      dayOffset: 75,
      parts: ['Grille', 'Front bumper'],
      items: { 'Chrome bumper bolts': false, 'Grille clips': true },
    },
    { title: 'Lay the carpet', priority: 'show_worthy', parts: ['Carpet set'], items: { 'Sound deadener': false } },
    { title: 'Hide a modern radio in the glovebox', priority: 'nice_to_have' },
    { title: 'Add a tachometer', priority: 'nice_to_have', parts: ['Gauge cluster'] },
  ],
  reminders: [
    { title: 'Call the machine shop', dayOffset: 1, time: '09:00', part: 'Cylinder head' },
    { title: 'Borrow the flaring tool', dayOffset: 3, time: '17:30', task: 'Plumb the brakes' },
    { title: 'Check the belt tension', dayOffset: 30, time: '10:00', part: 'Alternator' },
    { title: 'Order the water pump', dayOffset: -6, time: '12:00', part: 'Water pump' },
  ],
};

export const BOAT_PLAN: SamplePlan = {
  checks: [
    { points: ['Cowl', 'splash well'], valueMm: 26, minMm: 25.4, dayOffset: -9, parts: ['Outboard motor'] },
    { points: ['Skeg', 'road'], valueMm: 279.4, minMm: 254, dayOffset: -15, parts: ['Outboard motor'] },
  ],
  tasks: [
    {
      title: 'Lake trial',
      priority: 'road_worthy',
      dayOffset: 60,
      parts: ['Propeller', 'Steering cable'],
      items: { 'Drain plug': true, 'Fire extinguisher': false },
    },
    { title: 'Repack the trailer bearings', priority: 'road_worthy', parts: ['Wheel bearing kit'], isDone: true },
    { title: 'Buff the gelcoat', priority: 'show_worthy', items: { 'Cutting compound': false } },
    { title: 'Add a swim ladder', priority: 'nice_to_have' },
  ],
  reminders: [
    { title: 'Pick up the propeller', dayOffset: 8, time: '16:00', part: 'Propeller' },
    { title: 'Renew the trailer registration', dayOffset: -20, time: '09:00' },
  ],
};
