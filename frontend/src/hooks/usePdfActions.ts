import { useErrorReporter } from './useErrorReporter';
import { useExclusiveRunner } from './useExclusiveRunner';
import { useServices } from './useServices';

/** Opens the system's sheets for a PDF in the file store, one at a time. The functions report failures. */
export function usePdfActions() {
  const { fileStore, printer, sharer } = useServices();
  const reportError = useErrorReporter();
  const runExclusively = useExclusiveRunner();

  function openSystemSheet(open: () => Promise<void>, failureMessage: string) {
    return runExclusively(open).catch((error: unknown) => reportError(error, failureMessage));
  }

  return {
    printPdf: (path: string) =>
      openSystemSheet(
        () => printer.printPdf(fileStore.getUri(path)),
        'That didn’t print. Check the printer and try again.',
      ),
    sharePdf: (path: string) =>
      openSystemSheet(() => sharer.shareFile(path, 'application/pdf'), 'The PDF couldn’t be shared. Try again.'),
  };
}
