import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormScreen } from '../../components/form/FormScreen';
import { DeleteRecordButton } from '../../components/wiring/DeleteRecordButton';
import { DiagramFormLoader } from '../../components/wiring/DiagramFormLoader';
import { WireFields } from '../../components/wiring/WireFields';
import { pickChangedFields } from '../../domain/forms/changedFields';
import { createWireFormSchema, createWireFormValues, type WireInput } from '../../domain/forms/diagramForms';
import type { DiagramContent } from '../../domain/wiring/diagramContent';
import { useDiagramEdits } from '../../hooks/useDiagramEdits';
import { useFormController } from '../../hooks/useFormController';
import type { ScreenProps } from '../../navigation/routeTypes';

function WireForm({ title, content, wireId }: { title: string; content: DiagramContent; wireId: string | undefined }) {
  const diagramId = content.diagram.id;
  const wire = content.wires.find(({ id }) => id === wireId) ?? null;
  const form = useForm({
    resolver: zodResolver(createWireFormSchema(content.wires.filter((other) => other !== wire))),
    defaultValues: createWireFormValues(wire),
  });
  const { submitForm, closeForm, discardPrompt } = useFormController(form);
  const { addWire, editWire } = useDiagramEdits(diagramId);

  function saveWire(input: WireInput) {
    return wireId ? editWire(wireId, pickChangedFields(wire ?? input, input)) : addWire(diagramId, input);
  }

  return (
    <FormScreen
      title={title}
      discardPrompt={discardPrompt}
      primaryAction={{ label: 'Save', onPress: () => submitForm(saveWire) }}
      headerActions={wire && <DeleteRecordButton type="wire" record={wire} onDeleted={closeForm} />}
    >
      <WireFields control={form.control} components={content.components} />
    </FormScreen>
  );
}

export function WireFormScreen({ route }: ScreenProps<'WireForm'>) {
  const { diagramId, wireId } = route.params;
  const title = wireId ? 'Edit wire' : 'New wire';
  return (
    <DiagramFormLoader title={title} diagramId={diagramId}>
      {(content) => <WireForm title={title} content={content} wireId={wireId} />}
    </DiagramFormLoader>
  );
}
