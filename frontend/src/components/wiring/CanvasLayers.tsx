import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { drawGrid, drawHighlight, drawSelectedPin } from '../../domain/wiring/canvasDrawing';
import type { DiagramContent } from '../../domain/wiring/diagramContent';
import { drawDiagram } from '../../domain/wiring/drawing';
import { intersectsRect, type Size } from '../../domain/wiring/geometry';
import { filterLayout, layOutDiagram, layOutMovedNode } from '../../domain/wiring/layout';
import { listAttachedWires, type PinReference } from '../../domain/wiring/pins';
import { getVisibleRect, OVERDRAW_MARGIN, type Viewport } from '../../domain/wiring/viewport';
import type { MovePreview } from '../../hooks/useCanvasEditing';
import { getCanvasColors } from '../../theme/diagramColors';
import { useAppTheme } from '../../theme/themes';
import { ShapeView, type ShapeViewProps } from './ShapeView';

interface LayerProps {
  content: DiagramContent;
  viewport: Viewport;
  canvasSize: Size;
}

interface DiagramLayerProps extends LayerProps {
  /** This node and its wires are left to `MovePreviewLayer`. */
  movedNodeId: string | undefined;
  highlightedId: string | undefined;
  selectedPin: PinReference | null;
}

/**
 * Positions a picture of screen resolution in diagram coordinates. The position and the picture change in one
 * commit, so a redraw never shifts the diagram while the UI thread moves the parent.
 */
function PositionedShapes({ shapes, rect, zoom }: ShapeViewProps) {
  const transform = [{ translateX: rect.x }, { translateY: rect.y }, { scale: 1 / zoom }];
  return (
    <View style={[styles.layer, { transform }]}>
      <ShapeView shapes={shapes} rect={rect} zoom={zoom} />
    </View>
  );
}

/** Draws only the surroundings of `viewport`, so its memory does not depend on the size of the diagram. */
export const DiagramLayer = memo(function DiagramLayer({
  content,
  viewport,
  canvasSize,
  movedNodeId,
  highlightedId,
  selectedPin,
}: DiagramLayerProps) {
  const colors = getCanvasColors(useAppTheme());
  const rect = getVisibleRect(viewport, canvasSize, OVERDRAW_MARGIN);
  const movedWires = movedNodeId ? listAttachedWires(content.wires, movedNodeId) : [];
  const movedIds = new Set([movedNodeId, ...movedWires.map((wire) => wire.id)]);
  const layout = filterLayout(
    layOutDiagram(content),
    (item) => !movedIds.has(item.id) && intersectsRect(item.rect, rect),
  );
  const shapes = [
    drawGrid(rect, colors.grid, viewport.zoom),
    ...drawHighlight(layout, highlightedId, colors.highlight),
    ...drawDiagram(layout, colors, viewport.zoom),
    ...drawSelectedPin(layout, selectedPin, colors.selectedPin),
  ];
  return <PositionedShapes shapes={shapes} rect={rect} zoom={viewport.zoom} />;
});

export function MovePreviewLayer({ content, viewport, canvasSize, nodeId, position }: LayerProps & MovePreview) {
  const colors = getCanvasColors(useAppTheme());
  const shapes = drawDiagram(layOutMovedNode(content, nodeId, position), colors, viewport.zoom);
  return <PositionedShapes shapes={shapes} rect={getVisibleRect(viewport, canvasSize)} zoom={viewport.zoom} />;
}

const styles = StyleSheet.create({ layer: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' } });
