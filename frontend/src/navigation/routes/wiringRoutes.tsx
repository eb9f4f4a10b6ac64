import { CanvasNoteFormScreen } from '../../screens/wiring/CanvasNoteFormScreen';
import { ComponentFormScreen } from '../../screens/wiring/ComponentFormScreen';
import { ConnectionsScreen } from '../../screens/wiring/ConnectionsScreen';
import { DiagramScreen } from '../../screens/wiring/DiagramScreen';
import { WireFormScreen } from '../../screens/wiring/WireFormScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export const wiringRoutes = (
  <>
    {/* The iOS back swipe, which from iOS 26 starts anywhere on the screen, would take over a pan. */}
    <Stack.Screen name="Diagram" component={DiagramScreen} options={{ gestureEnabled: false }} />
    <Stack.Screen name="Connections" component={ConnectionsScreen} />
    <Stack.Group screenOptions={FORM_OPTIONS}>
      <Stack.Screen name="ComponentForm" component={ComponentFormScreen} />
      <Stack.Screen name="CanvasNoteForm" component={CanvasNoteFormScreen} />
      <Stack.Screen name="WireForm" component={WireFormScreen} />
    </Stack.Group>
  </>
);
