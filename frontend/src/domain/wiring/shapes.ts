import type { Point, Rect } from './geometry';

// SVG elements as data, so that the canvas and the printed report draw the same picture.

interface PathAttributes {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  strokeLinejoin: 'round';
}

interface TextAttributes extends Point {
  fill: string;
  fontSize: number;
  fontWeight?: 'bold';
  textAnchor?: 'start' | 'middle' | 'end';
  transform?: string;
}

export type Shape =
  | { kind: 'path'; key: string; attributes: PathAttributes }
  | { kind: 'text'; key: string; attributes: TextAttributes; text: string };

/** The distance from the vertical centre of a line of text to its baseline, in em. */
const BASELINE_OFFSET = 0.35;

/** Joins `subpaths` into one element, because react-native-svg mounts a native view per element. */
export function createPathShape(key: string, subpaths: string[], style: Partial<Omit<PathAttributes, 'd'>>): Shape {
  return { kind: 'path', key, attributes: { d: subpaths.join(''), fill: 'none', strokeLinejoin: 'round', ...style } };
}

/** `attributes.y` is the vertical centre of the text. */
export function createTextShape(key: string, text: string, attributes: TextAttributes): Shape {
  const y = attributes.y + Math.round(attributes.fontSize * BASELINE_OFFSET);
  return { kind: 'text', key, text, attributes: { ...attributes, y } };
}

export function formatPolylinePath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

export function formatCirclePath({ x, y }: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function formatRoundedRectPath({ x, y, width, height }: Rect, radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  const right = x + width;
  const bottom = y + height;
  return (
    `M${x + radius} ${y}H${right - radius}${arc} ${right} ${y + radius}` +
    `V${bottom - radius}${arc} ${right - radius} ${bottom}` +
    `H${x + radius}${arc} ${x} ${bottom - radius}` +
    `V${y + radius}${arc} ${x + radius} ${y}Z`
  );
}
