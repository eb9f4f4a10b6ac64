import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '../src/domain/wiring/geometry';
import { flushUpdates } from './interactions';

/** Jest has no layout pass, and the canvas draws nothing until it has a size. */
export async function layOutCanvas() {
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  fireEvent(await screen.findByLabelText(/^Diagram with/), 'layout', { nativeEvent: { layout } });
  await flushUpdates();
}

export async function tapCanvas(point: Point) {
  await act(async () => fireGestureHandler(getByGestureTestId('canvas-tap'), [{ state: State.ACTIVE, ...point }]));
  await flushUpdates();
}

export async function dragOnCanvas(from: Point, to: Point, { numberOfPointers = 1, isCancelled = false } = {}) {
  const translation = { translationX: to.x - from.x, translationY: to.y - from.y };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('canvas-pan'), [
      { state: State.BEGAN, ...from },
      { state: State.ACTIVE, ...from, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, ...to, ...translation, numberOfPointers },
      { state: isCancelled ? State.CANCELLED : State.END, ...to, ...translation },
    ]),
  );
  await flushUpdates();
}
