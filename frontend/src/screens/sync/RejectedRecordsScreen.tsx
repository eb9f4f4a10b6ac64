import { OVERSIZED_RECORD_REASON } from '@fendertag/protocol';

import { BottomBar } from '../../components/BottomBar';
import { CardSegment, getRowPosition } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { QueryView } from '../../components/QueryView';
import { RECORD_ICONS } from '../../components/recordIcons';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import type { RejectionEntry } from '../../db/rejectedRecords';
import { RECORD_LABELS } from '../../domain/recordText';
import { isRecordType } from '../../domain/syncRecords';
import { useRejections, useSyncCommand } from '../../hooks/useSync';
import type { ScreenProps } from '../../navigation/routeTypes';

function explainRejection({ direction, reason }: RejectionEntry): string {
  if (direction === 'pull') return 'It arrived damaged. Edit it on your other device to send it again.';
  return reason === OVERSIZED_RECORD_REASON
    ? 'It has too much text to sync. It is safe on this device.'
    : 'The sync server refused it. It is safe on this device.';
}

function RejectionRow({ entry }: { entry: RejectionEntry }) {
  const type = isRecordType(entry.type) ? entry.type : null;
  return (
    <Row
      icon={type ? RECORD_ICONS[type] : 'help-outline'}
      tone="warning"
      title={entry.title || (type ? RECORD_LABELS[type].singular : 'Unknown record')}
      subtitle={explainRejection(entry)}
    />
  );
}

export function RejectedRecordsScreen({ navigation }: ScreenProps<'RejectedRecords'>) {
  const rejectionsQuery = useRejections();
  const runCommand = useSyncCommand();

  function retryRecords() {
    navigation.popTo('Sync');
    return runCommand((engine) => engine.resyncRecords());
  }

  return (
    <Screen title="Couldn’t sync">
      <QueryView query={rejectionsQuery}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState icon="cloud-done-outline" title="Nothing is left out" />
          ) : (
            <>
              <List
                data={entries}
                keyExtractor={({ type, id, direction }) => [type, id, direction].join()}
                onEndReached={rejectionsQuery.loadMore}
                renderItem={({ item, index }) => (
                  <CardSegment {...getRowPosition(index, entries.length)}>
                    <RejectionRow entry={item} />
                  </CardSegment>
                )}
              />
              <BottomBar primaryAction={{ label: 'Try again', icon: 'refresh', onPress: retryRecords }} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
