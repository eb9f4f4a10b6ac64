/** An inclusive range. It is empty when `min` exceeds `max`. */
export interface Range {
  min: number;
  max: number;
}

interface Reservation extends Range {
  ownerKeys: string[];
}

/** The distance between adjacent lanes, and the gap between two reservations in one lane. */
export const LANE_SPACING = 8;

const EMPTY_RANGE: Range = { min: Infinity, max: -Infinity };

export function isInRange({ min, max }: Range, value: number): boolean {
  return value >= min && value <= max;
}

/** The occupied ranges of parallel lines, or lanes. A lane is identified by its x or y coordinate. */
export class LaneMap {
  private readonly reservationsByLane = new Map<number, Reservation[]>();

  reserveRange(lane: number, from: number, to: number, ...ownerKeys: string[]): void {
    const reservations = this.reservationsByLane.get(lane) ?? [];
    reservations.push({ min: Math.min(from, to), max: Math.max(from, to), ownerKeys });
    this.reservationsByLane.set(lane, reservations);
  }

  /** Returns the free range of `lane` around `position`. Reservations made with `ownerKey` count as free. */
  getFreeRange(lane: number, position: number, ownerKey?: string): Range {
    const range = { min: -Infinity, max: Infinity };
    for (const reservation of this.reservationsByLane.get(lane) ?? []) {
      if (ownerKey !== undefined && reservation.ownerKeys.includes(ownerKey)) continue;
      if (reservation.max < position) range.min = Math.max(range.min, reservation.max + LANE_SPACING);
      else if (reservation.min > position) range.max = Math.min(range.max, reservation.min - LANE_SPACING);
      else return EMPTY_RANGE;
    }
    return range;
  }
}
