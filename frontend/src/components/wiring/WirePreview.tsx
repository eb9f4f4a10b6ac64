import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Drag } from '../../domain/wiring/dragging';
import { getDistance } from '../../domain/wiring/geometry';
import { toScreenPoint, type Viewport } from '../../domain/wiring/viewport';
import { createStyles } from '../../theme/createStyles';

interface WirePreviewProps {
  activeDrag: SharedValue<Drag | null>;
  liveViewport: SharedValue<Viewport>;
  color: string;
}

const UNSCALED_LENGTH = 100;
const LINE_WIDTH = 6;

/** The wire being drawn, and a ring around the pin that it would join. Transformed views need no SVG redraw. */
export function WirePreview({ activeDrag, liveViewport, color }: WirePreviewProps) {
  const styles = useStyles();

  const lineStyle = useAnimatedStyle(() => {
    const drag = activeDrag.get();
    if (drag?.kind !== 'wire') return { opacity: 0 };
    const start = toScreenPoint(liveViewport.get(), drag.from);
    const end = toScreenPoint(liveViewport.get(), drag.to ?? drag.pointer);
    return {
      opacity: 1,
      transform: [
        { translateX: (start.x + end.x) / 2 },
        { translateY: (start.y + end.y) / 2 },
        { rotate: `${Math.atan2(end.y - start.y, end.x - start.x).toFixed(4)}rad` },
        { scaleX: getDistance(start, end) / UNSCALED_LENGTH },
      ],
    };
  });

  const ringStyle = useAnimatedStyle(() => {
    const drag = activeDrag.get();
    if (drag?.kind !== 'wire' || !drag.to) return { opacity: 0 };
    const { x, y } = toScreenPoint(liveViewport.get(), drag.to);
    return { opacity: 1, transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <>
      <Animated.View testID="wire-preview" style={[styles.line, { backgroundColor: color }, lineStyle]} />
      <Animated.View style={[styles.ring, ringStyle]} />
    </>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  line: {
    position: 'absolute',
    left: -UNSCALED_LENGTH / 2,
    top: -LINE_WIDTH / 2,
    width: UNSCALED_LENGTH,
    height: LINE_WIDTH,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.onSurfaceVariant,
  },
  ring: {
    position: 'absolute',
    left: -sizes.touchTarget / 2,
    top: -sizes.touchTarget / 2,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.primary,
  },
}));
