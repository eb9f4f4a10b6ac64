import { expandRect, GRID_SIZE, type Point, type Rect } from './geometry';
import { isInRange, LANE_SPACING, LaneMap, type Range } from './laneMap';

// An orthogonal pattern router. Each wire takes the first free route with two bends, or else with four, and
// reserves it. Wires may cross, and share a line only where they leave the same port.

/** -1 is left and 1 is right. */
export type Direction = -1 | 1;

/** A grid point on a component's edge, and the direction in which a wire leaves it. */
export interface Port extends Point {
  direction: Direction;
}

/** When the ports face each other, `start` is the left one. */
export interface RouteRequest {
  start: Port;
  end: Port;
}

interface Occupancy {
  rows: LaneMap;
  columns: LaneMap;
}

/** The minimum distance from a port to the first bend. */
const STUB_LENGTH = 24;
const MAX_COLUMN_CANDIDATES = 64;
/** Long enough to pass a component with the maximum pin count. */
const MAX_DETOUR_DISTANCE = 2200;

function getPortKey({ x, y }: Port): string {
  return `${x},${y}`;
}

function getStubX({ x, direction }: Port): number {
  return x + direction * STUB_LENGTH;
}

function createOccupancy(requests: RouteRequest[], obstacles: Rect[]): Occupancy {
  const rows = new LaneMap();
  const columns = new LaneMap();
  for (const obstacle of obstacles) {
    const { x, y, width, height } = expandRect(obstacle, LANE_SPACING);
    for (let row = y; row <= y + height; row += LANE_SPACING) rows.reserveRange(row, x, x + width);
    for (let column = x; column <= x + width; column += LANE_SPACING) columns.reserveRange(column, y, y + height);
  }
  for (const port of requests.flatMap(({ start, end }) => [start, end])) {
    const lastStubColumn = getStubX(port) - port.direction * LANE_SPACING;
    rows.reserveRange(port.y, port.x, lastStubColumn, getPortKey(port));
    columns.reserveRange(lastStubColumn, port.y, port.y);
  }
  return { rows, columns };
}

/** Returns the x range in which a wire that leaves `port` can make its first bend. */
function getBendRange({ rows }: Occupancy, port: Port): Range {
  const stubX = getStubX(port);
  const { min, max } = rows.getFreeRange(port.y, stubX, getPortKey(port));
  return port.direction === 1 ? { min: stubX, max } : { min, max: stubX };
}

/** Lists the columns of `range` in `direction`. Grid lines come first, which spreads wires while there is room. */
function listColumns(range: Range, direction: Direction): number[] {
  const columns: number[] = [];
  let x = direction === 1 ? range.min : range.max;
  while (isInRange(range, x) && columns.length < MAX_COLUMN_CANDIDATES) {
    columns.push(x);
    x += direction * LANE_SPACING;
  }
  const isGridLine = (column: number) => column % GRID_SIZE === 0;
  return columns.filter(isGridLine).concat(columns.filter((column) => !isGridLine(column)));
}

function createBendsAtColumn({ start, end }: RouteRequest, x: number): Point[] {
  return [
    { x, y: start.y },
    { x, y: end.y },
  ];
}

function findDirectBends(occupancy: Occupancy, request: RouteRequest): Point[] | null {
  const { start, end } = request;
  const startRange = getBendRange(occupancy, start);
  const endRange = getBendRange(occupancy, end);
  const range = { min: Math.max(startRange.min, endRange.min), max: Math.min(startRange.max, endRange.max) };
  if (range.min > range.max) return null;
  if (start.y === end.y) return [];

  const column = listColumns(range, start.direction).find((x) =>
    isInRange(occupancy.columns.getFreeRange(x, start.y), end.y),
  );
  return column === undefined ? null : createBendsAtColumn(request, column);
}

function listReachableColumns(occupancy: Occupancy, port: Port): { x: number; freeRange: Range }[] {
  return listColumns(getBendRange(occupancy, port), port.direction)
    .map((x) => ({ x, freeRange: occupancy.columns.getFreeRange(x, port.y) }))
    .filter(({ freeRange }) => freeRange.min < freeRange.max);
}

function findDetourBends(occupancy: Occupancy, { start, end }: RouteRequest): Point[] | null {
  const startColumns = listReachableColumns(occupancy, start);
  const endColumns = listReachableColumns(occupancy, end);
  if (startColumns.length === 0 || endColumns.length === 0) return null;

  function findBendsAtRow(y: number): Point[] | null {
    const startX = startColumns.find(({ freeRange }) => isInRange(freeRange, y))?.x;
    if (startX === undefined) return null;
    const endX = endColumns.find(({ x, freeRange }) => x !== startX && isInRange(freeRange, y))?.x;
    if (endX === undefined || !isInRange(occupancy.rows.getFreeRange(y, startX), endX)) return null;
    return [
      { x: startX, y: start.y },
      { x: startX, y },
      { x: endX, y },
      { x: endX, y: end.y },
    ];
  }

  // Detours run between grid lines, so they never block the row of a port.
  const middleY = Math.floor((start.y + end.y) / 2 / GRID_SIZE) * GRID_SIZE + LANE_SPACING;
  for (let distance = 0; distance <= MAX_DETOUR_DISTANCE; distance += GRID_SIZE) {
    const bends = findBendsAtRow(middleY + distance) ?? findBendsAtRow(middleY - distance - GRID_SIZE);
    if (bends) return bends;
  }
  return null;
}

/** For components too close together for a free route. The wire may overlap others or pass behind a component. */
function createFallbackBends(request: RouteRequest): Point[] {
  const { start, end } = request;
  if (start.y === end.y) return [];
  if (start.direction !== end.direction) return createBendsAtColumn(request, (start.x + end.x) / 2);
  const outerPort = (start.x - end.x) * start.direction > 0 ? start : end;
  return createBendsAtColumn(request, getStubX(outerPort));
}

function reserveRoute({ rows, columns }: Occupancy, { start, end }: RouteRequest, bends: Point[]): void {
  if (bends.length === 0) {
    rows.reserveRange(start.y, start.x, end.x, getPortKey(start), getPortKey(end));
    return;
  }
  let previous: Point = start;
  for (const bend of bends) {
    if (previous === start) rows.reserveRange(start.y, start.x, bend.x, getPortKey(start));
    else if (bend.y !== previous.y) columns.reserveRange(bend.x, previous.y, bend.y);
    else rows.reserveRange(bend.y, previous.x, bend.x);
    previous = bend;
  }
  rows.reserveRange(end.y, previous.x, end.x, getPortKey(end));
}

/**
 * Earlier wires take the columns nearest their start. This order nests wires that run side by side instead of
 * crossing them: loops from the shortest, descending wires from the lowest, ascending wires from the highest.
 */
function getRoutingOrder({ start, end }: RouteRequest): { group: number; rank: number } {
  if (start.y === end.y || start.direction === end.direction) return { group: 0, rank: Math.abs(end.y - start.y) };
  return end.y > start.y ? { group: 1, rank: -start.y - end.y } : { group: 2, rank: start.y + end.y };
}

/** Adds to each request its polyline from `start` to `end`. `obstacles` are aligned to the grid. */
export function routeWires<Request extends RouteRequest>(
  requests: Request[],
  obstacles: Rect[],
): (Request & { points: Point[] })[] {
  const occupancy = createOccupancy(requests, obstacles);
  return requests
    .map((request) => ({ request, ...getRoutingOrder(request) }))
    .sort((first, second) => first.group - second.group || first.rank - second.rank)
    .map(({ request }) => {
      const bends =
        findDirectBends(occupancy, request) ?? findDetourBends(occupancy, request) ?? createFallbackBends(request);
      reserveRoute(occupancy, request, bends);
      return { ...request, points: [request.start, ...bends, request.end].map(({ x, y }) => ({ x, y })) };
    });
}
