import type { DiagramComponent, Wire } from '../records';
import { joinDetails } from '../text';

export const MAX_PIN_COUNT = 128;

export interface PinReference {
  componentId: string;
  /** Counts from 1. */
  pin: number;
}

export type WireEnds = Pick<Wire, 'fromComponentId' | 'fromPin' | 'toComponentId' | 'toPin'>;

export function isSamePin(first: PinReference, second: PinReference): boolean {
  return first.componentId === second.componentId && first.pin === second.pin;
}

export function getWirePins(wire: WireEnds): [PinReference, PinReference] {
  return [
    { componentId: wire.fromComponentId, pin: wire.fromPin },
    { componentId: wire.toComponentId, pin: wire.toPin },
  ];
}

export function createWireEnds(from: PinReference, to: PinReference): WireEnds {
  return { fromComponentId: from.componentId, fromPin: from.pin, toComponentId: to.componentId, toPin: to.pin };
}

export function listPinNumbers(pinCount: number): number[] {
  return Array.from({ length: pinCount }, (_, index) => index + 1);
}

/** Returns "2 · Field", or "2" for an unnamed pin. */
export function formatPin({ pinLabels }: Pick<DiagramComponent, 'pinLabels'>, pin: number): string {
  return joinDetails(String(pin), pinLabels[pin - 1]);
}

/** Returns the message that refuses a wire between `ends`, or null when it is allowed. */
export function validateWireEnds(ends: WireEnds, otherWires: WireEnds[]): string | null {
  const [from, to] = getWirePins(ends);
  if (isSamePin(from, to)) return 'A pin can’t be wired to itself.';
  const isDuplicate = otherWires
    .map(getWirePins)
    .some((pins) => pins.some((pin) => isSamePin(pin, from)) && pins.some((pin) => isSamePin(pin, to)));
  return isDuplicate ? 'A wire already joins these two pins.' : null;
}

export function listAttachedWires(wires: Wire[], componentId: string): Wire[] {
  return wires.filter((wire) => wire.fromComponentId === componentId || wire.toComponentId === componentId);
}

/** Returns the wires that lowering a component's pin count to `pinCount` removes. */
export function listWiresAbovePinCount(wires: Wire[], componentId: string, pinCount: number): Wire[] {
  return wires.filter((wire) => getWirePins(wire).some((end) => end.componentId === componentId && end.pin > pinCount));
}

/**
 * Raises each `pinCount` to the highest wired pin. A wire can outlive its pin when it is restored from the
 * Trash, or drawn on one device while another lowers the count.
 */
export function includeWiredPins(components: DiagramComponent[], wires: Wire[]): DiagramComponent[] {
  const highestPins = new Map<string, number>();
  for (const { componentId, pin } of wires.flatMap(getWirePins)) {
    highestPins.set(componentId, Math.max(pin, highestPins.get(componentId) ?? 0));
  }
  return components.map((component) => ({
    ...component,
    pinCount: Math.max(component.pinCount, highestPins.get(component.id) ?? 0),
  }));
}
