import type { Rect } from '../../domain/wiring/geometry';

export type WiringRouteParams = {
  Diagram: { diagramId: string; focusedRecordId?: string };
  Connections: { diagramId: string };
  /** Edits `componentId`, or adds a component in `visibleRect`, optionally as a copy of `duplicatedId`. */
  ComponentForm: { diagramId: string } & ({ componentId: string } | { visibleRect: Rect; duplicatedId?: string });
  /** Edits `noteId`, or adds a note in `visibleRect`. */
  CanvasNoteForm: { diagramId: string } & ({ noteId: string } | { visibleRect: Rect });
  WireForm: { diagramId: string; wireId?: string };
};
