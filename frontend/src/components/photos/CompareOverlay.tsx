import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { fitSize, getTallestHeight } from '../../domain/imageGeometry';
import { useViewSize } from '../../hooks/useViewSize';
import { createStyles } from '../../theme/createStyles';
import { useAppTheme } from '../../theme/themes';
import { Icon } from '../Icon';
import { HorizontalStack } from '../Stack';
import { Text } from '../Text';
import { CompareCaptions, type ComparedPhotos } from './CompareCaptions';
import { PhotoImage } from './PhotoImage';

const INITIAL_PERCENT = 50;
/** The native slider's thumb stops this far from each end of the view. */
const SLIDER_INSET = 15;

/** A gesture that sets `percent`, on the UI thread, to the position of the touch across a view of `width`. */
function createDragGesture(percent: SharedValue<number>, width: number, inset: number) {
  function followTouch({ x }: { x: number }) {
    'worklet';
    percent.set(clamp((100 * (x - inset)) / (width - 2 * inset), 0, 100));
  }
  return Gesture.Pan().minDistance(0).onBegin(followTouch).onUpdate(followTouch).onEnd(followTouch);
}

function PercentSlider({ percent }: { percent: SharedValue<number> }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { size, onLayout } = useViewSize();
  const [shownPercent, setShownPercent] = useState(INITIAL_PERCENT);
  useAnimatedReaction(
    () => Math.round(percent.get()),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setShownPercent, current);
    },
  );

  // Touches go to the gesture, since the slider's own events pass through the JavaScript thread.
  // `onValueChange` serves screen readers.
  return (
    <HorizontalStack style={styles.sliderRow}>
      <GestureDetector gesture={createDragGesture(percent, size.width, SLIDER_INSET).withTestId('compare-slider')}>
        <View testID="compare-slider" collapsable={false} onLayout={onLayout} style={styles.sliderTarget}>
          <Slider
            accessibilityLabel="Divider position"
            maximumValue={100}
            step={1}
            value={shownPercent}
            onValueChange={(value) => value !== shownPercent && percent.set(value)}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.onSurfaceVariant}
            thumbTintColor={colors.primary}
            style={styles.slider}
          />
        </View>
      </GestureDetector>
      <Text variant="row" style={styles.percent}>{`${shownPercent}%`}</Text>
    </HorizontalStack>
  );
}

/** Both photos in one frame: the first left of a draggable divider, and the second right of it. */
export function CompareOverlay({ firstPhoto, secondPhoto }: ComparedPhotos) {
  const styles = useStyles();
  const { size: area, onLayout } = useViewSize();
  const percent = useSharedValue(INITIAL_PERCENT);
  const photos = [firstPhoto, secondPhoto];
  const fittedSizes = photos.map((photo) => fitSize(photo, area));
  const width = Math.max(...fittedSizes.map((size) => size.width));
  const height = Math.max(...fittedSizes.map((size) => size.height));

  // The clipping view slides left and its photo slides right by the same distance, so a drag needs no layout.
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (percent.get() / 100 - 1) * width }] }));
  const photoStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (1 - percent.get() / 100) * width }] }));
  const dividerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (percent.get() / 100) * width }] }));

  return (
    <>
      <View style={styles.content}>
        <View onLayout={onLayout} style={[styles.area, { height: getTallestHeight(photos, area.width) }]}>
          <GestureDetector gesture={createDragGesture(percent, width, 0)}>
            <View testID="compare-frame" collapsable={false} style={[styles.frame, { width, height }]}>
              <PhotoImage photoId={secondPhoto.id} contentFit="contain" />
              <Animated.View testID="compare-clip" style={[styles.clip, clipStyle]}>
                <Animated.View style={[StyleSheet.absoluteFill, photoStyle]}>
                  <PhotoImage photoId={firstPhoto.id} contentFit="contain" />
                </Animated.View>
              </Animated.View>
              <Animated.View style={[styles.divider, dividerStyle]}>
                <View style={styles.handle}>
                  <Icon name="code-outline" color="media" />
                </View>
              </Animated.View>
            </View>
          </GestureDetector>
        </View>
        <CompareCaptions photos={photos} />
      </View>
      <PercentSlider percent={percent} />
    </>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  content: { flex: 1, justifyContent: 'center' },
  area: { flexShrink: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  frame: { overflow: 'hidden' },
  clip: { ...StyleSheet.absoluteFill, backgroundColor: colors.media, overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onMedia,
  },
  handle: {
    width: sizes.iconSquare,
    height: sizes.iconSquare,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onMedia,
    boxShadow: shadows.floating,
  },
  sliderRow: { paddingHorizontal: spacing.large },
  sliderTarget: { flex: 1, pointerEvents: 'box-only' },
  slider: { height: sizes.touchTarget },
  percent: { minWidth: sizes.thumbnail, textAlign: 'right' },
}));
