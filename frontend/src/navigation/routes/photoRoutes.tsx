import { ComparePickerScreen } from '../../screens/photos/ComparePickerScreen';
import { CompareScreen } from '../../screens/photos/CompareScreen';
import { FolderGroupScreen } from '../../screens/photos/FolderGroupScreen';
import { PhotoFolderScreen } from '../../screens/photos/PhotoFolderScreen';
import { PhotoViewerScreen } from '../../screens/photos/PhotoViewerScreen';
import { Stack } from '../stack';

export const photoRoutes = (
  <>
    <Stack.Screen name="FolderGroup" component={FolderGroupScreen} />
    <Stack.Screen name="PhotoFolder" component={PhotoFolderScreen} />
    <Stack.Screen name="ComparePicker" component={ComparePickerScreen} />
    {/* From iOS 26, swiping back starts anywhere on the screen, and would take over these horizontal drags. */}
    <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      <Stack.Screen name="Compare" component={CompareScreen} />
    </Stack.Group>
  </>
);
