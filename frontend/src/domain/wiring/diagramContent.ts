import type { CanvasNote, Diagram, DiagramComponent, Wire } from '../records';

/** A diagram with its live records, each list in creation order. */
export interface DiagramContent {
  diagram: Diagram;
  components: DiagramComponent[];
  wires: Wire[];
  notes: CanvasNote[];
}

export function isDiagramEmpty({ components, notes }: DiagramContent): boolean {
  return components.length === 0 && notes.length === 0;
}
