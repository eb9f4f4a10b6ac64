import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isDiagramEmpty, type DiagramContent } from '../../domain/wiring/diagramContent';
import { layOutDiagram } from '../../domain/wiring/layout';
import type { DiagramNode } from '../../domain/wiring/nodes';
import type { Viewport } from '../../domain/wiring/viewport';
import { DEFAULT_WIRE_COLORS } from '../../domain/wiring/wireColors';
import { useCanvasEditing } from '../../hooks/useCanvasEditing';
import { useCanvasViewport } from '../../hooks/useCanvasViewport';
import { useDiagramUndo } from '../../hooks/useDiagramEdits';
import { EmptyState } from '../EmptyState';
import { RECORD_ICONS } from '../recordIcons';
import { Toolbar } from '../Toolbar';
import { CanvasControls } from './CanvasControls';
import { DiagramCanvas } from './DiagramCanvas';
import { NodeMenu } from './NodeMenu';
import { WireColorSheet } from './WireColorSheet';

interface DiagramEditorProps {
  content: DiagramContent;
  savedViewport: Viewport | null;
  /** The record to reveal and highlight. */
  focusedRecordId: string | undefined;
  onClearFocus: () => void;
}

export function DiagramEditor({ content, savedViewport, focusedRecordId, onClearFocus }: DiagramEditorProps) {
  const navigation = useNavigation();
  const diagramId = content.diagram.id;
  const layout = layOutDiagram(content);
  const [wireColors, setWireColors] = useState(DEFAULT_WIRE_COLORS);
  const [isChoosingColor, setIsChoosingColor] = useState(false);
  const [menuNode, setMenuNode] = useState<DiagramNode | null>(null);
  const viewport = useCanvasViewport({ diagramId, layout, savedViewport, focusedRecordId });
  const { canUndo, undoLastEdit } = useDiagramUndo(diagramId);
  const { gestureHandlers, pendingAction, setPendingAction, movePreview } = useCanvasEditing({
    diagramId,
    layout,
    wireColors,
    onGestureEnd: onClearFocus,
    onOpenNode: setMenuNode,
    onOpenWire: (wireId) => navigation.navigate('WireForm', { diagramId, wireId }),
  });

  const newNodeParams = { diagramId, visibleRect: viewport.visibleRect };
  const openComponentForm = () => navigation.navigate('ComponentForm', newNodeParams);
  const openNoteForm = () => navigation.navigate('CanvasNoteForm', newNodeParams);

  function undoEdit() {
    setPendingAction(null);
    return undoLastEdit();
  }

  return (
    <>
      <View style={styles.canvasArea}>
        <DiagramCanvas
          content={content}
          viewport={viewport}
          gestureHandlers={gestureHandlers}
          movePreview={movePreview}
          selectedPin={pendingAction?.kind === 'wire' ? pendingAction.from : null}
          highlightedId={pendingAction?.kind === 'move' ? pendingAction.node.id : focusedRecordId}
          newWireColor={wireColors.color}
        />
        {isDiagramEmpty(content) ? (
          <View style={StyleSheet.absoluteFill}>
            <EmptyState
              icon={RECORD_ICONS.diagramComponent}
              title="Start with a component"
              message="Add a battery, a switch or a plug, then join their pins with wires."
              action={{ label: 'Add component', icon: 'add', onPress: openComponentForm }}
            />
          </View>
        ) : (
          <CanvasControls
            content={content}
            pendingAction={pendingAction}
            onCancelAction={() => setPendingAction(null)}
            onZoom={viewport.zoomCanvas}
          />
        )}
      </View>
      <Toolbar
        items={[
          { label: 'Component', icon: RECORD_ICONS.diagramComponent, onPress: openComponentForm },
          { label: 'Note', icon: RECORD_ICONS.canvasNote, onPress: openNoteForm },
          { label: 'Colour', icon: 'color-palette-outline', onPress: () => setIsChoosingColor(true) },
          { label: 'Undo', icon: 'arrow-undo-outline', disabled: !canUndo, onPress: undoEdit },
          { label: 'Fit', icon: 'scan-outline', onPress: viewport.fitDiagram },
        ]}
      />
      {isChoosingColor && (
        <WireColorSheet
          title="Colour of new wires"
          initialColors={wireColors}
          onConfirm={setWireColors}
          onClose={() => setIsChoosingColor(false)}
        />
      )}
      {menuNode && (
        <NodeMenu
          content={content}
          node={menuNode}
          onMove={() => setPendingAction({ kind: 'move', node: menuNode })}
          onDuplicate={() => navigation.navigate('ComponentForm', { ...newNodeParams, duplicatedId: menuNode.id })}
          onClose={() => setMenuNode(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ canvasArea: { flex: 1 } });
