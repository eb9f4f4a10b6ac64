import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { DiagramContent } from '../../domain/wiring/diagramContent';
import { layOutDiagram } from '../../domain/wiring/layout';
import type { PinReference } from '../../domain/wiring/pins';
import type { MovePreview } from '../../hooks/useCanvasEditing';
import { useCanvasGestures, type CanvasGestureHandlers } from '../../hooks/useCanvasGestures';
import type { CanvasViewport } from '../../hooks/useCanvasViewport';
import { useFormatters } from '../../hooks/useFormatters';
import { DiagramLayer, MovePreviewLayer } from './CanvasLayers';
import { WirePreview } from './WirePreview';

interface DiagramCanvasProps {
  content: DiagramContent;
  viewport: CanvasViewport;
  gestureHandlers: CanvasGestureHandlers;
  movePreview: MovePreview | null;
  selectedPin: PinReference | null;
  highlightedId: string | undefined;
  newWireColor: string;
}

export function DiagramCanvas({
  content,
  viewport,
  gestureHandlers,
  movePreview,
  selectedPin,
  highlightedId,
  newWireColor,
}: DiagramCanvasProps) {
  const { formatCount } = useFormatters();
  const { liveViewport, drawnViewport, canvasSize, isMeasured, measureCanvas } = viewport;
  const { gesture, activeDrag } = useCanvasGestures(viewport, layOutDiagram(content), gestureHandlers);
  const viewportStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = liveViewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });
  const layerProps = { content, viewport: drawnViewport, canvasSize };
  const counts = `${formatCount(content.components.length, 'component')} and ${formatCount(content.wires.length, 'wire')}`;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={`Diagram with ${counts}`}
        accessibilityHint="The connection list has the same diagram as text."
        collapsable={false}
        onLayout={measureCanvas}
        style={styles.canvas}
      >
        <View style={styles.layers}>
          <Animated.View style={[styles.diagram, viewportStyle]}>
            {isMeasured && (
              <DiagramLayer
                {...layerProps}
                movedNodeId={movePreview?.nodeId}
                highlightedId={highlightedId}
                selectedPin={selectedPin}
              />
            )}
            {movePreview && <MovePreviewLayer {...layerProps} {...movePreview} />}
          </Animated.View>
          <WirePreview activeDrag={activeDrag} liveViewport={liveViewport} color={newWireColor} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  // Skips react-native-svg's own hit testing of every path.
  layers: { flex: 1, pointerEvents: 'none' },
  diagram: { flex: 1, transformOrigin: 'top left' },
});
