import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useServices } from '../../hooks/useServices';
import type { SpeechAvailability } from '../../services/speechRecognizer';
import { showMessage } from '../../store/messageStore';
import { createStyles } from '../../theme/createStyles';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { HorizontalStack } from '../Stack';
import { Text } from '../Text';

interface DictationNoticeProps {
  availability: Exclude<SpeechAvailability, 'available'>;
  onDownloadRequested: () => unknown;
}

const MESSAGES: Record<DictationNoticeProps['availability'], string> = {
  permissionDenied: 'To dictate, allow the microphone.',
  modelMissing: 'To dictate, download offline speech for your language.',
  unsupported: 'Dictation is off, because this phone can’t recognize your language offline.',
};

/** Says why a notes field has no microphone, with the remedy where there is one. */
export function DictationNotice({ availability, onDownloadRequested }: DictationNoticeProps) {
  const styles = useStyles();
  const { speechRecognizer, openSystemSettings } = useServices();
  const reportError = useErrorReporter();

  async function downloadModel() {
    showMessage('The microphone appears once your phone has finished the download.');
    try {
      await speechRecognizer.downloadModel();
      onDownloadRequested();
    } catch (error) {
      reportError(error, 'The download failed. Try again when you have a signal.');
    }
  }

  return (
    <HorizontalStack>
      <Icon name="mic-off-outline" color="onSurfaceVariant" />
      <Text aria-live="polite" variant="detail" color="onSurfaceVariant" style={styles.message}>
        {MESSAGES[availability]}
      </Text>
      {availability === 'permissionDenied' && (
        <Button variant="link" label="Open settings" onPress={openSystemSettings} />
      )}
      {availability === 'modelMissing' && <Button variant="link" label="Download" onPress={downloadModel} />}
    </HorizontalStack>
  );
}

const useStyles = createStyles(() => ({ message: { flex: 1 } }));
