import { useState } from 'react';
import { FlatList } from 'react-native';

import type { PartSummary } from '../../db/partSummaries';
import { toggleItem } from '../../domain/collections';
import { usePartSearch } from '../../hooks/useParts';
import { createStyles } from '../../theme/createStyles';
import { Button } from '../Button';
import { QueryView } from '../QueryView';
import { Row } from '../Row';
import { SearchField } from '../SearchField';
import { SelectionMark } from '../SelectionMark';
import { Sheet, SheetSection } from '../Sheet';
import { Text } from '../Text';
import { describePartOrigin } from './PartRow';
import { PartThumbnail } from './PartThumbnail';

interface PartPickerSheetProps {
  title: string;
  projectId: string;
  initialPartIds?: string[];
  /** Makes it a multiple choice that ends with this button. Without it, tapping a part confirms that part. */
  getConfirmLabel?: (selectedCount: number) => string;
  describePart?: (part: PartSummary) => string;
  /** Called after `onClose`. */
  onConfirm: (partIds: string[]) => unknown;
  onClose: () => void;
}

function PartOptions({
  projectId,
  initialPartIds = [],
  getConfirmLabel,
  describePart = describePartOrigin,
  onConfirm,
  onClose,
}: PartPickerSheetProps) {
  const styles = useStyles();
  const [searchQuery, setSearchQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState(initialPartIds);
  const partsQuery = usePartSearch(projectId, searchQuery);

  function confirmParts(partIds: string[]) {
    onClose();
    onConfirm(partIds);
  }

  return (
    <>
      <SheetSection>
        <SearchField label="Find a part" value={searchQuery} onChangeText={setSearchQuery} />
      </SheetSection>
      <QueryView query={partsQuery}>
        {(parts) => (
          <FlatList
            data={parts}
            keyboardShouldPersistTaps="handled"
            windowSize={5}
            onEndReached={partsQuery.loadMore}
            style={styles.list}
            ListEmptyComponent={
              <Text color="onSurfaceVariant" style={styles.emptyText}>
                {searchQuery ? 'No parts match.' : 'This build has no parts yet.'}
              </Text>
            }
            renderItem={({ item: part }) => (
              <Row
                role={getConfirmLabel ? 'checkbox' : 'radio'}
                aria-checked={selectedIds.includes(part.id)}
                leading={<PartThumbnail part={part} />}
                title={part.name}
                subtitle={describePart(part)}
                trailing={<SelectionMark isSelected={selectedIds.includes(part.id)} />}
                onPress={() =>
                  getConfirmLabel ? setSelectedIds(toggleItem(selectedIds, part.id)) : confirmParts([part.id])
                }
              />
            )}
          />
        )}
      </QueryView>
      {getConfirmLabel && (
        <SheetSection>
          <Button label={getConfirmLabel(selectedIds.length)} onPress={() => confirmParts(selectedIds)} />
        </SheetSection>
      )}
    </>
  );
}

/** Chooses one or several of a project's parts, with search. */
export function PartPickerSheet(props: PartPickerSheetProps) {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <PartOptions {...props} />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flexGrow: 0, paddingHorizontal: spacing.tiny },
  emptyText: { padding: spacing.large, textAlign: 'center' },
}));
