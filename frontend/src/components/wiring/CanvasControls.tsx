import { View } from 'react-native';

import { formatWireEnd } from '../../domain/wiring/connections';
import type { DiagramContent } from '../../domain/wiring/diagramContent';
import type { PendingAction } from '../../hooks/useCanvasEditing';
import { createStyles } from '../../theme/createStyles';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface CanvasControlsProps {
  content: DiagramContent;
  pendingAction: PendingAction | null;
  onCancelAction: () => void;
  onZoom: (factor: number) => void;
}

const ZOOM_STEP = 1.5;

function getHint({ components, wires }: DiagramContent, pendingAction: PendingAction | null): string | null {
  if (pendingAction?.kind === 'move') return 'Tap where it should go.';
  if (pendingAction) {
    const { componentId, pin } = pendingAction.from;
    const component = components.find(({ id }) => id === componentId);
    return component ? `From ${formatWireEnd(component, pin)}. Tap the other pin.` : 'Tap the other pin.';
  }
  const awaitsFirstWire = components.length > 1 && wires.length === 0;
  return awaitsFirstWire ? 'To add a wire, drag from pin to pin, or tap one and then the other.' : null;
}

/** The zoom buttons, and the hint for the next tap, over the bottom of the canvas. */
export function CanvasControls({ content, pendingAction, onCancelAction, onZoom }: CanvasControlsProps) {
  const styles = useStyles();
  const hint = getHint(content, pendingAction);
  return (
    <View style={styles.controls}>
      <View style={styles.zoomButtons}>
        <IconButton isOutlined icon="remove" label="Zoom out" onPress={() => onZoom(1 / ZOOM_STEP)} />
        <IconButton isOutlined icon="add" label="Zoom in" onPress={() => onZoom(ZOOM_STEP)} />
      </View>
      {hint && (
        <View style={styles.hint}>
          <Text variant="label" aria-live="polite" numberOfLines={4} style={styles.hintText}>
            {hint}
          </Text>
          {pendingAction && <IconButton icon="close" label="Cancel" onPress={onCancelAction} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  controls: {
    position: 'absolute',
    left: spacing.medium,
    right: spacing.medium,
    bottom: spacing.medium,
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
  zoomButtons: { flexDirection: 'row', alignSelf: 'flex-end', gap: spacing.small },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  hintText: { flex: 1, padding: spacing.medium },
}));
