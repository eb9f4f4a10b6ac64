import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormScreen } from '../../components/form/FormScreen';
import { ComponentFields } from '../../components/wiring/ComponentFields';
import { DeleteRecordButton } from '../../components/wiring/DeleteRecordButton';
import { DiagramFormLoader } from '../../components/wiring/DiagramFormLoader';
import { pickChangedFields } from '../../domain/forms/changedFields';
import { componentFormSchema, createComponentFormValues, type ComponentInput } from '../../domain/forms/diagramForms';
import type { DiagramContent } from '../../domain/wiring/diagramContent';
import { listWiresAbovePinCount } from '../../domain/wiring/pins';
import type { ActionResult } from '../../hooks/useDatabaseAction';
import { useDiagramEdits } from '../../hooks/useDiagramEdits';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormController } from '../../hooks/useFormController';
import type { ScreenProps } from '../../navigation/routeTypes';

type ComponentFormProps = ScreenProps<'ComponentForm'> & { title: string; content: DiagramContent };

function ComponentForm({ title, content, route: { params }, navigation }: ComponentFormProps) {
  const { diagramId } = params;
  const findComponent = (componentId?: string) => content.components.find(({ id }) => id === componentId) ?? null;
  const component = findComponent('componentId' in params ? params.componentId : params.duplicatedId);
  const form = useForm({
    resolver: zodResolver(componentFormSchema),
    defaultValues: createComponentFormValues(component),
  });
  const { submitForm, closeForm, discardPrompt } = useFormController(form);
  const { addComponent, editComponent } = useDiagramEdits(diagramId);
  const { formatCount } = useFormatters();
  const [removedWireCount, setRemovedWireCount] = useState(0);

  async function saveChanges(id: string, input: ComponentInput, isConfirmed: boolean): Promise<ActionResult<unknown>> {
    const wireCount = listWiresAbovePinCount(content.wires, id, input.pinCount).length;
    if (wireCount === 0 || isConfirmed) return editComponent(id, pickChangedFields(component ?? input, input));
    setRemovedWireCount(wireCount);
    return { ok: false };
  }

  function saveComponent({ isConfirmed }: { isConfirmed: boolean }) {
    if ('componentId' in params) return submitForm((input) => saveChanges(params.componentId, input, isConfirmed));
    return submitForm(
      (input) => addComponent(diagramId, input, params.visibleRect),
      ({ recordId }) => closeForm(() => navigation.popTo('Diagram', { diagramId, focusedRecordId: recordId })),
    );
  }

  return (
    <FormScreen
      title={title}
      discardPrompt={discardPrompt}
      primaryAction={{ label: 'Save', onPress: () => saveComponent({ isConfirmed: false }) }}
      headerActions={
        'componentId' in params &&
        component && <DeleteRecordButton type="diagramComponent" record={component} onDeleted={closeForm} />
      }
    >
      <ComponentFields form={form} projectId={content.diagram.projectId} />
      {removedWireCount > 0 && (
        <ConfirmSheet
          title={`Remove ${formatCount(removedWireCount, 'wire')}?`}
          message="Wires on the pins you are taking away go with them."
          confirmLabel="Remove and save"
          isDestructive
          onConfirm={() => saveComponent({ isConfirmed: true })}
          onClose={() => setRemovedWireCount(0)}
        />
      )}
    </FormScreen>
  );
}

export function ComponentFormScreen(props: ScreenProps<'ComponentForm'>) {
  const { params } = props.route;
  const title = 'componentId' in params ? 'Edit component' : 'New component';
  return (
    <DiagramFormLoader title={title} diagramId={params.diagramId}>
      {(content) => <ComponentForm {...props} title={title} content={content} />}
    </DiagramFormLoader>
  );
}
