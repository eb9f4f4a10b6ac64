import { useState } from 'react';

import { getDistance, type Point } from '../domain/wiring/geometry';
import { findTapHit } from '../domain/wiring/hitTesting';
import type { DiagramLayout } from '../domain/wiring/layout';
import { HEADER_HEIGHT, type DiagramNode } from '../domain/wiring/nodes';
import { createWireEnds, isSamePin, type PinReference } from '../domain/wiring/pins';
import type { WireColors } from '../domain/wiring/wireColors';
import type { CanvasGestureHandlers } from './useCanvasGestures';
import { useDiagramEdits } from './useDiagramEdits';
import { useServices } from './useServices';

/** The first half of an action that the next tap completes. */
export type PendingAction = { kind: 'wire'; from: PinReference } | { kind: 'move'; node: DiagramNode };

export interface MovePreview {
  nodeId: string;
  position: Point;
}

interface CanvasEditingOptions {
  diagramId: string;
  layout: DiagramLayout;
  wireColors: WireColors;
  /** Called after every tap and drop. */
  onGestureEnd: () => void;
  onOpenNode: (node: DiagramNode) => void;
  onOpenWire: (wireId: string) => void;
}

/** Turns the gestures of the canvas into saved edits. */
export function useCanvasEditing({
  diagramId,
  layout,
  wireColors,
  onGestureEnd,
  onOpenNode,
  onOpenWire,
}: CanvasEditingOptions) {
  const { haptics } = useServices();
  const { addWire, moveNode } = useDiagramEdits(diagramId);
  const [pendingAction, setPendingAction] = useState<PendingAction | null>(null);
  // A preview lasts until the saved position arrives in a new layout, so a dropped node does not jump back first.
  const [preview, setPreview] = useState<(MovePreview & { layout: DiagramLayout }) | null>(null);

  async function connectPins(from: PinReference, to: PinReference) {
    setPendingAction(null);
    const result = await addWire(diagramId, { ...createWireEnds(from, to), ...wireColors, gauge: null, label: null });
    if (result.ok) haptics.signalSuccess();
  }

  function selectPin(pin: PinReference) {
    if (pendingAction?.kind !== 'wire') setPendingAction({ kind: 'wire', from: pin });
    else if (isSamePin(pendingAction.from, pin)) setPendingAction(null);
    else void connectPins(pendingAction.from, pin);
  }

  async function dropNode(node: DiagramNode, position: Point) {
    setPendingAction(null);
    const isMoved = getDistance(node.rect, position) > 0 && (await moveNode(node, position)).ok;
    if (!isMoved) setPreview(null);
  }

  const gestureHandlers: CanvasGestureHandlers = {
    onTap(point, hitRadius) {
      onGestureEnd();
      if (pendingAction?.kind === 'move') {
        const { node } = pendingAction;
        void dropNode(node, { x: point.x - node.rect.width / 2, y: point.y - HEADER_HEIGHT / 2 });
        return;
      }
      const hit = findTapHit(layout, point, hitRadius);
      if (hit?.kind === 'pin') selectPin(hit.terminal);
      // A tap that misses the second pin keeps the first one selected.
      else if (pendingAction) haptics.signalError();
      else if (hit?.kind === 'node') onOpenNode(hit.node);
      else if (hit?.kind === 'wire') onOpenWire(hit.wireId);
    },
    onNodeDrag: ({ node, position }) => setPreview({ nodeId: node.id, position, layout }),
    onDrop(drag) {
      onGestureEnd();
      if (drag.kind === 'node') void dropNode(drag.node, drag.position);
      // A drag that never leaves its pin is an imprecise tap.
      else if (drag.to && isSamePin(drag.from, drag.to)) selectPin(drag.from);
      else if (drag.to) void connectPins(drag.from, drag.to);
    },
    onDragCancel: () => setPreview(null),
  };

  return { gestureHandlers, pendingAction, setPendingAction, movePreview: preview?.layout === layout ? preview : null };
}
