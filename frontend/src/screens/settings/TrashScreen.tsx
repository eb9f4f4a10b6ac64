import { useState } from 'react';

import { BottomBar } from '../../components/BottomBar';
import { CardSegment, getRowPosition } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TrashRow } from '../../components/settings/TrashRow';
import { useTrashActions, useTrashEntries } from '../../hooks/useTrash';

export function TrashScreen() {
  const trashQuery = useTrashEntries();
  const { emptyTrash } = useTrashActions();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen title="Trash">
      <QueryView query={trashQuery}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState
              icon="trash-outline"
              title="The Trash is empty"
              message="What you delete waits here until you restore it or delete it for good."
            />
          ) : (
            <>
              <List
                data={entries}
                keyExtractor={({ record }) => record.id}
                onEndReached={trashQuery.loadMore}
                renderItem={({ item, index }) => (
                  <CardSegment {...getRowPosition(index, entries.length)}>
                    <TrashRow entry={item} />
                  </CardSegment>
                )}
              />
              <BottomBar
                primaryAction={{ label: 'Empty the Trash', variant: 'secondary', onPress: () => setIsConfirming(true) }}
              />
            </>
          )
        }
      </QueryView>
      {isConfirming && (
        <ConfirmSheet
          title="Empty the Trash?"
          message="Everything in it is deleted for good. This can’t be undone."
          confirmLabel="Delete everything for good"
          isDestructive
          onConfirm={emptyTrash}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
