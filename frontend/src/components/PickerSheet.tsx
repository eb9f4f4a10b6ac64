import { useState } from 'react';
import { FlatList } from 'react-native';

import { matchesSearchQuery } from '../domain/searchText';
import { createStyles } from '../theme/createStyles';
import { Button } from './Button';
import { Row, type RowProps } from './Row';
import { SearchField } from './SearchField';
import { SelectionMark } from './SelectionMark';
import { Sheet, SheetSection } from './Sheet';
import { Text } from './Text';

export interface PickerOption<Value> extends Pick<RowProps, 'icon' | 'leading'> {
  value: Value;
  label: string;
  description?: string;
}

interface PickerSheetProps<Value> {
  title: string;
  options: PickerOption<Value>[];
  /** Omit it when no option is current, as in a bulk edit. */
  selectedValue?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => unknown;
  /** Adds a button that creates an entry in place. `onPress` receives the search text. */
  createAction?: { label: string; onPress: (searchText: string) => void };
  onClose: () => void;
}

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

function PickerOptions<Value>({ options, selectedValue, onSelect, createAction, onClose }: PickerSheetProps<Value>) {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  return (
    <>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <SheetSection>
          <SearchField label="Search the list" value={searchText} onChangeText={setSearchText} />
        </SheetSection>
      )}
      <FlatList
        data={options.filter(({ label, description = '' }) =>
          matchesSearchQuery(`${label} ${description}`, searchText),
        )}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        ListEmptyComponent={
          <Text color="onSurfaceVariant" style={styles.emptyText}>
            Nothing to choose from.
          </Text>
        }
        renderItem={({ item: { value, label, description, ...rowProps } }) => (
          <Row
            {...rowProps}
            role="radio"
            aria-label={label}
            aria-checked={value === selectedValue}
            title={label}
            subtitle={description}
            trailing={<SelectionMark isSelected={value === selectedValue} />}
            onPress={() => {
              onClose();
              onSelect(value);
            }}
          />
        )}
      />
      {createAction && (
        <SheetSection>
          <Button
            variant="secondary"
            icon="add"
            label={createAction.label}
            onPress={() => createAction.onPress(searchText.trim())}
          />
        </SheetSection>
      )}
    </>
  );
}

/** Chooses one option. A long list gets a search field. */
export function PickerSheet<Value>(props: PickerSheetProps<Value>) {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <PickerOptions {...props} />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flexGrow: 0, paddingHorizontal: spacing.tiny },
  emptyText: { padding: spacing.large, textAlign: 'center' },
}));
