import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BoxDetail } from '../../db/boxes';
import type { PartSummary } from '../../db/partSummaries';
import { createBoxPayload } from '../../domain/boxes';
import { PART_STATUS_LABELS } from '../../domain/partStatus';
import type { Box } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { useBoxContentActions } from '../../hooks/useBoxes';
import { useFormatters } from '../../hooks/useFormatters';
import { BottomBar } from '../BottomBar';
import { Card, CardSegment, getRowPosition } from '../Card';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { IconSquare } from '../IconSquare';
import { List } from '../List';
import { PartPickerSheet } from '../parts/PartPickerSheet';
import { PartRow } from '../parts/PartRow';
import { QrCode } from '../QrCode';
import { SectionHeader } from '../SectionHeader';
import { HorizontalStack, VerticalStack } from '../Stack';
import { Text } from '../Text';

const QR_CODE_SIZE = 112;

function BoxOverview({ box }: { box: Box }) {
  return (
    <VerticalStack>
      <Text role="heading" variant="hero" selectable>
        {box.name}
      </Text>
      <Card isPadded>
        <HorizontalStack>
          <VerticalStack gap="small" style={styles.flexible}>
            <IconSquare icon="location-outline" />
            <View>
              <Text variant="caption" color="onSurfaceVariant">
                Location
              </Text>
              <Text variant="section" selectable>
                {box.location ?? 'Not set'}
              </Text>
            </View>
          </VerticalStack>
          <QrCode payload={createBoxPayload(box.id)} size={QR_CODE_SIZE} label={`QR code of ${box.name}`} />
        </HorizontalStack>
      </Card>
    </VerticalStack>
  );
}

/** The body of Box detail: the box's location and code, its parts and the actions on them. */
export function BoxContents({ detail, onEndReached }: { detail: BoxDetail; onEndReached: () => void }) {
  const { box, parts, partCount } = detail;
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const { addParts, removePart } = useBoxContentActions(box);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function describeMove(part: PartSummary): string {
    if (!part.box) return joinDetails('Not in a box', PART_STATUS_LABELS[part.status]);
    return part.box.id === box.id ? 'Already in this box' : `Leaves ${part.box.name}`;
  }

  return (
    <>
      <List
        data={parts}
        keyExtractor={(part) => part.id}
        onEndReached={onEndReached}
        ListHeaderComponent={
          <>
            <BoxOverview box={box} />
            {partCount > 0 && <SectionHeader title="In this box" caption={formatCount(partCount, 'part')} />}
          </>
        }
        ListEmptyComponent={
          <EmptyState icon="cube-outline" title="This box is empty" message="Add the parts that you pack into it." />
        }
        renderItem={({ item, index }) => (
          <CardSegment {...getRowPosition(index, partCount)}>
            <View style={styles.partRow}>
              <View style={styles.flexible}>
                <PartRow
                  part={{ ...item, box: null, priceCents: null }}
                  onPress={(partId) => navigation.navigate('PartDetail', { partId })}
                />
              </View>
              <IconButton
                icon="remove-circle-outline"
                color="onSurfaceVariant"
                label={`Take out ${item.name}`}
                onPress={() => removePart(item.id)}
              />
            </View>
          </CardSegment>
        )}
      />
      <BottomBar
        secondaryAction={{
          label: 'Print label',
          onPress: () => navigation.navigate('BoxLabels', { projectId: box.projectId, boxId: box.id }),
        }}
        primaryAction={{ label: 'Add parts', icon: 'add', onPress: () => setIsPickerOpen(true) }}
      />
      {isPickerOpen && (
        <PartPickerSheet
          title={`Add to ${box.name}`}
          projectId={box.projectId}
          describePart={describeMove}
          getConfirmLabel={(selectedCount) =>
            selectedCount === 0 ? 'Done' : `Add ${formatCount(selectedCount, 'part')}`
          }
          onConfirm={addParts}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  partRow: { flexDirection: 'row' },
});
