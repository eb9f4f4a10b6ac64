import { useFormatters } from '../../hooks/useFormatters';
import type { PhotoImport } from '../../hooks/usePhotoImport';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { MenuSheet } from '../MenuSheet';
import { ProgressSheet } from '../ProgressSheet';
import { Sheet, SheetBody, SheetSection } from '../Sheet';
import { Text } from '../Text';

function CameraDeniedSheet({ onUseLibrary, onClose }: { onUseLibrary: () => void; onClose: () => void }) {
  const { openSystemSettings } = useServices();

  function closeAndRun(action: () => unknown) {
    onClose();
    action();
  }

  return (
    <Sheet title="Camera access is off" onClose={onClose}>
      <SheetBody>
        <Text color="onSurfaceVariant">
          Fendertag needs the camera to photograph your parts and progress. Allow it in your phone’s settings, or add
          photos you already have.
        </Text>
      </SheetBody>
      <SheetSection>
        <Button label="Open settings" onPress={() => closeAndRun(openSystemSettings)} />
        <Button variant="secondary" label="Choose from library" onPress={() => closeAndRun(onUseLibrary)} />
      </SheetSection>
    </Sheet>
  );
}

function UnreadableFilesSheet({ fileNames, onClose }: { fileNames: string[]; onClose: () => void }) {
  const { formatCount } = useFormatters();
  return (
    <Sheet title={`${formatCount(fileNames.length, 'file')} couldn’t be read`} onClose={onClose}>
      <SheetBody>
        <Text variant="row">{fileNames.join('\n')}</Text>
        <Text color="onSurfaceVariant">
          A file that is damaged or isn’t a picture is skipped. Any other photos you chose were added.
        </Text>
      </SheetBody>
      <SheetSection>
        <Button label="OK" onPress={onClose} />
      </SheetSection>
    </Sheet>
  );
}

/** The sheets of `usePhotoImport`. */
export function PhotoImportSheets({ photoImport }: { photoImport: PhotoImport }) {
  const { sheet, closeSheet, progress, cancelImport, addPhotos } = photoImport;
  if (progress) return <ProgressSheet title="Adding photos" progress={progress} onCancel={cancelImport} />;
  switch (sheet?.kind) {
    case 'source':
      return (
        <MenuSheet
          title="Add photos"
          items={[
            { label: 'Take a photo', icon: 'camera-outline', onPress: () => addPhotos('camera') },
            { label: 'Choose from library', icon: 'images-outline', onPress: () => addPhotos('library') },
          ]}
          onClose={closeSheet}
        />
      );
    case 'cameraDenied':
      return <CameraDeniedSheet onUseLibrary={() => addPhotos('library')} onClose={closeSheet} />;
    case 'unreadable':
      return <UnreadableFilesSheet fileNames={sheet.fileNames} onClose={closeSheet} />;
    default:
      return null;
  }
}
