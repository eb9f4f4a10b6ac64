import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { suggestBoxName } from '../../domain/boxes';
import { createBoxFormSchema, type BoxInput } from '../../domain/forms/boxForm';
import { pickChangedFields } from '../../domain/forms/changedFields';
import type { Box } from '../../domain/records';
import { matchesSearchQuery } from '../../domain/searchText';
import { useBoxActions } from '../../hooks/useBoxes';
import { useServices } from '../../hooks/useServices';
import { Chip, ChipGroup } from '../Chip';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';

interface BoxFormSheetProps {
  projectId: string;
  projectBoxes: Box[];
  /** The box to edit. Without it, the sheet creates one. */
  box?: Box;
  /** Called after `onClose`. */
  onSaved?: (box: Box) => void;
  onClose: () => void;
}

const MAX_LOCATION_SUGGESTIONS = 4;

/** Lists the locations in use that complete `text`, most recently used first. */
function suggestLocations(boxes: Box[], text: string): string[] {
  const recentBoxes = [...boxes].sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1));
  return [...new Set(recentBoxes.flatMap((box) => box.location ?? []))]
    .filter((location) => location !== text && matchesSearchQuery(location, text))
    .slice(0, MAX_LOCATION_SUGGESTIONS);
}

export function BoxFormSheet({ projectId, projectBoxes, box, onSaved, onClose }: BoxFormSheetProps) {
  const { haptics } = useServices();
  const { createBox, updateBox } = useBoxActions();
  const [initialBox] = useState(box);
  const otherNames = projectBoxes.map(({ name }) => name).filter((name) => name !== box?.name);
  const form = useForm({
    resolver: zodResolver(createBoxFormSchema(otherNames)),
    defaultValues: { name: box?.name ?? suggestBoxName(otherNames), location: box?.location ?? '' },
  });
  const locations = suggestLocations(projectBoxes, useWatch({ control: form.control, name: 'location' }));

  async function saveBox(input: BoxInput) {
    const result = await (initialBox
      ? updateBox(initialBox.id, pickChangedFields(initialBox, input))
      : createBox(projectId, input));
    if (!result.ok) return;
    haptics.signalSuccess();
    onClose();
    onSaved?.(result.value);
  }

  return (
    <FormSheet title={box ? 'Edit box' : 'New box'} form={form} submitLabel="Save" onSubmit={saveBox} onClose={onClose}>
      {(submitForm) => (
        <>
          <TextField control={form.control} name="name" label="Box name" />
          <TextField
            control={form.control}
            name="location"
            label="Location"
            placeholder="Shelf, rack or room"
            enterKeyHint="done"
            onSubmitEditing={submitForm}
          />
          <ChipGroup>
            {locations.map((location) => (
              <Chip
                key={location}
                role="button"
                icon="location-outline"
                label={location}
                onPress={() => form.setValue('location', location, { shouldDirty: true })}
              />
            ))}
          </ChipGroup>
        </>
      )}
    </FormSheet>
  );
}
