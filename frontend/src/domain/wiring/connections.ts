import { groupByKey, indexById } from '../collections';
import type { DiagramComponent, Wire } from '../records';
import type { DiagramContent } from './diagramContent';
import { formatWireColors } from './wireColors';

/** A wire as a row of text. */
export interface Connection {
  wire: Wire;
  /** Such as "Alternator, pin 2 (Field)". */
  from: string;
  to: string;
  /** Such as "Green/White". */
  colorName: string;
}

export function formatWireEnd({ label, pinLabels }: DiagramComponent, pin: number): string {
  const pinLabel = pinLabels[pin - 1];
  return pinLabel ? `${label}, pin ${pin} (${pinLabel})` : `${label}, pin ${pin}`;
}

/** Lists the wires by the component that they start from, then by pin. */
export function listConnections({ components, wires }: DiagramContent): Connection[] {
  const componentsById = indexById(components);
  const wiresBySourceId = groupByKey(wires, (wire) => wire.fromComponentId);
  return components.flatMap((source) =>
    (wiresBySourceId.get(source.id) ?? [])
      .sort((first, second) => first.fromPin - second.fromPin)
      .flatMap((wire) => {
        const target = componentsById.get(wire.toComponentId);
        if (!target) return [];
        return {
          wire,
          from: formatWireEnd(source, wire.fromPin),
          to: formatWireEnd(target, wire.toPin),
          colorName: formatWireColors(wire),
        };
      }),
  );
}
