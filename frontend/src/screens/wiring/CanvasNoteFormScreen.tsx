import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormScreen } from '../../components/form/FormScreen';
import { NotesField } from '../../components/form/NotesField';
import { DeleteRecordButton } from '../../components/wiring/DeleteRecordButton';
import { DiagramFormLoader } from '../../components/wiring/DiagramFormLoader';
import { canvasNoteFormSchema } from '../../domain/forms/diagramForms';
import type { DiagramContent } from '../../domain/wiring/diagramContent';
import { useDiagramEdits } from '../../hooks/useDiagramEdits';
import { useFormController } from '../../hooks/useFormController';
import type { ScreenProps } from '../../navigation/routeTypes';

type CanvasNoteFormProps = ScreenProps<'CanvasNoteForm'> & { title: string; content: DiagramContent };

function CanvasNoteForm({ title, content, route: { params }, navigation }: CanvasNoteFormProps) {
  const { diagramId } = params;
  const note = 'noteId' in params ? content.notes.find(({ id }) => id === params.noteId) : undefined;
  const form = useForm({ resolver: zodResolver(canvasNoteFormSchema), defaultValues: { text: note?.text ?? '' } });
  const { submitForm, closeForm, discardPrompt } = useFormController(form);
  const { addNote, editNote } = useDiagramEdits(diagramId);

  function saveNote() {
    if ('noteId' in params) return submitForm(({ text }) => editNote(params.noteId, text));
    return submitForm(
      ({ text }) => addNote(diagramId, text, params.visibleRect),
      ({ recordId }) => closeForm(() => navigation.popTo('Diagram', { diagramId, focusedRecordId: recordId })),
    );
  }

  return (
    <FormScreen
      title={title}
      discardPrompt={discardPrompt}
      primaryAction={{ label: 'Save', onPress: saveNote }}
      headerActions={note && <DeleteRecordButton type="canvasNote" record={note} onDeleted={closeForm} />}
    >
      <NotesField
        control={form.control}
        name="text"
        label="Note"
        placeholder="Where a splice is hidden, which fuse feeds it…"
        autoFocus
      />
    </FormScreen>
  );
}

export function CanvasNoteFormScreen(props: ScreenProps<'CanvasNoteForm'>) {
  const { params } = props.route;
  const title = 'noteId' in params ? 'Edit note' : 'New note';
  return (
    <DiagramFormLoader title={title} diagramId={params.diagramId}>
      {(content) => <CanvasNoteForm {...props} title={title} content={content} />}
    </DiagramFormLoader>
  );
}
