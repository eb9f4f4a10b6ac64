import { useState } from 'react';

import { UserFacingError } from '../domain/errors';
import type { ProgressContext } from '../domain/progress';
import type { PickedDocument } from '../services/documentPicker';
import { useLongOperation } from './useLongOperation';
import { useServices } from './useServices';

/** A picked file with its content, or with the message that says why it was refused. */
type ChosenFile<Content> = { id: string; name: string; content?: Content; refusal?: string };

/** Picks a file and reads it with `readFile`. A refusal stays on the screen, because it says how to fix the file. */
export function useFileChooser<Content>(
  readFile: (file: PickedDocument, context: ProgressContext) => Promise<Content>,
) {
  const { documentPicker, generateId, haptics } = useServices();
  const { runOperation, progress, cancelOperation } = useLongOperation();
  const [chosenFile, setChosenFile] = useState<ChosenFile<Content> | null>(null);

  async function pickAndRead(context: ProgressContext) {
    const file = await documentPicker.pickDocument();
    if (!file) return;
    const identity = { id: generateId(), name: file.name };
    try {
      setChosenFile({ ...identity, content: await readFile(file, context) });
    } catch (error) {
      if (context.signal.aborted || !(error instanceof UserFacingError)) throw error;
      haptics.signalError();
      setChosenFile({ ...identity, refusal: error.userMessage });
    }
  }

  const chooseFile = () => runOperation(pickAndRead, 'That file didn’t open. Try again.');
  return { chosenFile, chooseFile, progress, cancelOperation };
}
