import { fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { insertPart, insertProject } from '../factories';
import { flushUpdates, openProject, pressButton, pressControl } from '../interactions';
import { insertPhoto } from '../photoFactories';
import { renderApp } from '../renderApp';
import { createTestDatabase } from '../testDatabase';

const SLIDER_WIDTH = 300;

function dragSlider(fromX, toX) {
  fireGestureHandler(getByGestureTestId('compare-slider'), [{ x: fromX }, { x: toX }]);
}

test('dragging the Compare slider to 50% shows half of each photo', async () => {
  const database = await createTestDatabase();
  const project = await insertProject(database);
  const part = await insertPart(database, project.id);
  await insertPhoto(database, { type: 'project', id: project.id }, { id: 'after', caption: 'After' });
  await insertPhoto(
    database,
    { type: 'part', id: part.id },
    { id: 'before', caption: 'Before', takenAt: '2020-05-01T12:00:00.000Z' },
  );
  await renderApp(database);
  await openProject();
  await pressControl('tab', 'Photos');
  await pressButton('Compare');
  await pressControl('checkbox', /^After/);
  await pressControl('checkbox', /^Before/);
  await pressButton('Compare');
  fireEvent(await screen.findByTestId('compare-slider'), 'layout', {
    nativeEvent: { layout: { width: SLIDER_WIDTH, height: 48 } },
  });
  await flushUpdates();
  dragSlider(SLIDER_WIDTH / 2, SLIDER_WIDTH);
  await screen.findByText('100%');

  dragSlider(SLIDER_WIDTH, SLIDER_WIDTH / 2);

  await screen.findByText('50%');
  const clip = screen.getByTestId('compare-clip');
  expect(screen.getByTestId('compare-frame')).toHaveStyle({ width: 750 });
  expect(clip).toHaveAnimatedStyle({ transform: [{ translateX: -375 }] });
  expect(within(clip).getByTestId('photos/before.jpg')).toBeOnTheScreen();
  expect(screen.getByTestId('photos/after.jpg')).toBeOnTheScreen();
});
