import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';

import { Tag } from '../../components/Badge';
import { RowGroup } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { FormLoader } from '../../components/form/FormLoader';
import { FormScreen } from '../../components/form/FormScreen';
import { NotesField } from '../../components/form/NotesField';
import { TextField } from '../../components/form/TextField';
import { VehicleFields } from '../../components/form/VehicleFields';
import { ProjectTypeField } from '../../components/projects/ProjectTypeField';
import { HorizontalStack } from '../../components/Stack';
import { SwitchRow } from '../../components/SwitchRow';
import { pickChangedFields } from '../../domain/forms/changedFields';
import { createProjectFormValues, projectFormSchema, type ProjectInput } from '../../domain/forms/projectForm';
import { CATEGORY_PRESETS, findMissingNames } from '../../domain/projectTypes';
import type { Project } from '../../domain/records';
import { useCategories } from '../../hooks/useCategories';
import { useFormController } from '../../hooks/useFormController';
import { useProjectActions } from '../../hooks/useProjects';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/routeTypes';

interface MissingCategoriesOfferProps {
  projectId: string;
  defaultNames: string[];
  isAccepted: boolean;
  onChange: (isAccepted: boolean) => void;
}

function MissingCategoriesOffer({ projectId, defaultNames, isAccepted, onChange }: MissingCategoriesOfferProps) {
  const categories = useCategories(projectId).data;
  const missingNames = categories ? findMissingNames(defaultNames, categories) : [];
  if (missingNames.length === 0) return null;
  return (
    <RowGroup>
      <SwitchRow
        title="Add this type’s categories"
        subtitle={`${missingNames.join(', ')}. Yours all stay.`}
        isOn={isAccepted}
        onChange={onChange}
      />
    </RowGroup>
  );
}

function ProjectForm({
  title,
  project,
  navigation,
}: { title: string; project: Project | null } & Pick<ScreenProps<'ProjectForm'>, 'navigation'>) {
  const form = useForm({ resolver: zodResolver(projectFormSchema), defaultValues: createProjectFormValues(project) });
  const { submitForm, closeForm, discardPrompt } = useFormController(form);
  const { createProject, updateProject } = useProjectActions();
  const { value: type, onChange: changeType } = useController({ control: form.control, name: 'type' }).field;
  const [acceptsDefaultCategories, setAcceptsDefaultCategories] = useState(true);
  const isTypeChanged = project !== null && type !== project.type;
  const defaultNames = CATEGORY_PRESETS[type].defaults;

  function saveProject() {
    if (!project)
      return submitForm(createProject, ({ id }) =>
        closeForm(() => navigation.replace('ProjectHome', { projectId: id })),
      );
    const addDefaultCategories = isTypeChanged && acceptsDefaultCategories;
    return submitForm((input) =>
      updateProject(project.id, pickChangedFields<ProjectInput>(project, input), { addDefaultCategories }),
    );
  }

  return (
    <FormScreen title={title} discardPrompt={discardPrompt} primaryAction={{ label: 'Save', onPress: saveProject }}>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="What you call it"
        autoCapitalize="words"
      />
      <ProjectTypeField value={type} onChange={changeType} />
      {!project && (
        <Field label="Starts with these categories">
          <HorizontalStack isWrapping>
            {defaultNames.map((name) => (
              <Tag key={name} label={name} />
            ))}
          </HorizontalStack>
        </Field>
      )}
      {isTypeChanged && (
        <MissingCategoriesOffer
          projectId={project.id}
          defaultNames={defaultNames}
          isAccepted={acceptsDefaultCategories}
          onChange={setAcceptsDefaultCategories}
        />
      )}
      <FormProvider {...form}>
        <VehicleFields />
      </FormProvider>
      <NotesField control={form.control} name="notes" label="Notes" />
    </FormScreen>
  );
}

export function ProjectFormScreen({ route, navigation }: ScreenProps<'ProjectForm'>) {
  const { projectId } = route.params;
  const projectQuery = useRecord('project', projectId);
  const title = projectId ? 'Edit build' : 'New build';
  return (
    <FormLoader title={title} query={projectQuery}>
      {(project) => <ProjectForm title={title} project={project} navigation={navigation} />}
    </FormLoader>
  );
}
