import { useState } from 'react';
import { FlatList } from 'react-native';

import { toggleItem } from '../../domain/collections';
import type { Box } from '../../domain/records';
import { matchesSearchQuery } from '../../domain/searchText';
import { joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { Button } from '../Button';
import { SelectField } from '../form/SelectField';
import { Row } from '../Row';
import { SearchField } from '../SearchField';
import { SelectionMark } from '../SelectionMark';
import { Sheet, SheetSection } from '../Sheet';
import { HorizontalStack } from '../Stack';

interface BoxSelectionProps {
  boxes: Box[];
  selectedIds: string[];
  onChange: (boxIds: string[]) => void;
}

function BoxChecklist({ boxes, selectedIds, onChange, onClose }: BoxSelectionProps & { onClose: () => void }) {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const matchingBoxes = searchText
    ? boxes.filter((box) => matchesSearchQuery(joinDetails(box.name, box.location), searchText))
    : boxes;
  const matchingIds = new Set(matchingBoxes.map((box) => box.id));
  const hiddenSelectedIds = selectedIds.filter((id) => !matchingIds.has(id));
  const hasSelectedMatch = hiddenSelectedIds.length < selectedIds.length;
  return (
    <>
      <SheetSection>
        <SearchField label="Find a box" value={searchText} onChangeText={setSearchText} />
      </SheetSection>
      <FlatList
        data={matchingBoxes}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        style={styles.list}
        ListEmptyComponent={<Row title="No boxes match" />}
        renderItem={({ item: { id, name, location } }) => (
          <Row
            role="checkbox"
            aria-label={name}
            aria-checked={selectedIds.includes(id)}
            title={name}
            subtitle={location}
            trailing={<SelectionMark isSelected={selectedIds.includes(id)} />}
            onPress={() => onChange(toggleItem(selectedIds, id))}
          />
        )}
      />
      <SheetSection>
        <HorizontalStack>
          <Button
            variant="secondary"
            label={hasSelectedMatch ? 'Select none' : 'Select all'}
            onPress={() => onChange(hasSelectedMatch ? hiddenSelectedIds : [...hiddenSelectedIds, ...matchingIds])}
            style={styles.button}
          />
          <Button label="Done" onPress={onClose} style={styles.button} />
        </HorizontalStack>
      </SheetSection>
    </>
  );
}

/** Selects any number of boxes from a searchable list. */
export function BoxSelectionField({ placeholder, ...selection }: BoxSelectionProps & { placeholder: string }) {
  const { formatCount } = useFormatters();
  const selectedBoxes = selection.boxes.filter((box) => selection.selectedIds.includes(box.id));

  function describeSelection() {
    if (selectedBoxes.length <= 1) return selectedBoxes[0]?.name;
    const countText = formatCount(selectedBoxes.length, 'box', 'boxes');
    return selectedBoxes.length === selection.boxes.length ? `All ${countText}` : countText;
  }

  return (
    <SelectField
      label="Boxes"
      placeholder={placeholder}
      valueText={describeSelection()}
      renderPicker={(closePicker) => (
        <Sheet title="Choose boxes" onClose={closePicker}>
          <BoxChecklist {...selection} onClose={closePicker} />
        </Sheet>
      )}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flexGrow: 0, paddingHorizontal: spacing.tiny },
  button: { flex: 1 },
}));
