import { BottomBar } from '../../components/BottomBar';
import { CardSegment, getRowPosition, RowGroup } from '../../components/Card';
import { List } from '../../components/List';
import { MenuButton } from '../../components/MenuButton';
import { MoneyText } from '../../components/MoneyText';
import { NotesSection } from '../../components/NotesSection';
import { PartRow } from '../../components/parts/PartRow';
import { AddPhotosButton } from '../../components/photos/AddPhotosButton';
import { PhotoHero } from '../../components/photos/PhotoHero';
import { DeletedState, QueryView } from '../../components/QueryView';
import { DetailRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { VerticalStack } from '../../components/Stack';
import { StatTile, StatTileGroup } from '../../components/StatTile';
import { Text } from '../../components/Text';
import type { DonorDetail } from '../../db/donors';
import { formatVehicleName } from '../../domain/vehicle';
import { combineQueries } from '../../hooks/useDatabaseQuery';
import { useDonorDetail } from '../../hooks/useDonors';
import { useFormatters } from '../../hooks/useFormatters';
import { useOwnerPhotos } from '../../hooks/usePhotos';
import { useDeleteRecords } from '../../hooks/useTrash';
import type { ScreenProps } from '../../navigation/routeTypes';

function DonorOverview({ detail: { donor, totals } }: { detail: DonorDetail }) {
  const { formatNumber, formatWeight } = useFormatters();
  return (
    <>
      <VerticalStack>
        <Text role="heading" variant="hero">
          {formatVehicleName(donor)}
        </Text>
        <StatTileGroup>
          <StatTile icon="construct" label="Parts" value={formatNumber(totals.partCount)} />
          <StatTile icon="pricetag" label="Total cost" value={<MoneyText variant="row" amounts={totals.costs} />} />
          <StatTile icon="barbell" label="Total weight" value={formatWeight(totals.weightGrams)} />
        </StatTileGroup>
        {(donor.vin !== null || donor.chassisNumber !== null) && (
          <RowGroup>
            {donor.vin !== null && <DetailRow icon="barcode-outline" label="VIN" value={donor.vin} />}
            {donor.chassisNumber !== null && (
              <DetailRow icon="finger-print-outline" label="Chassis or hull number" value={donor.chassisNumber} />
            )}
          </RowGroup>
        )}
      </VerticalStack>
      <NotesSection notes={donor.notes} />
      <SectionHeader title="Parts it gave" />
    </>
  );
}

export function DonorDetailScreen({ route, navigation }: ScreenProps<'DonorDetail'>) {
  const { donorId } = route.params;
  const detailQuery = useDonorDetail(donorId);
  const photoTarget = { type: 'donor', id: donorId } as const;
  const photosQuery = useOwnerPhotos(photoTarget);
  const deleteRecords = useDeleteRecords();
  const donor = detailQuery.data?.donor;

  async function deleteDonor() {
    if (await deleteRecords('donor', [donorId])) navigation.goBack();
  }

  const menu = donor && (
    <MenuButton
      label="Donor menu"
      title={formatVehicleName(donor)}
      items={[
        { label: 'Delete donor, keep its parts', icon: 'trash-outline', isDestructive: true, onPress: deleteDonor },
      ]}
    />
  );

  return (
    <Screen title="Donor" headerActions={menu}>
      <QueryView query={combineQueries(detailQuery, photosQuery)}>
        {([detail, photoPage]) => {
          if (!detail) return <DeletedState recordLabel="donor" />;
          const { projectId } = detail.donor;
          return (
            <>
              <List
                data={detail.parts}
                keyExtractor={(part) => part.id}
                onEndReached={detailQuery.loadMore}
                ListHeaderComponent={
                  <>
                    <PhotoHero page={photoPage} onEndReached={photosQuery.loadMore} />
                    <DonorOverview detail={detail} />
                  </>
                }
                ListEmptyComponent={<Text color="onSurfaceVariant">None yet. Add each part as you take it off.</Text>}
                renderItem={({ item, index }) => (
                  <CardSegment {...getRowPosition(index, detail.totals.partCount)}>
                    <PartRow
                      part={{ ...item, donor: null }}
                      onPress={(partId) => navigation.navigate('PartDetail', { partId })}
                    />
                  </CardSegment>
                )}
              />
              <BottomBar
                leading={<AddPhotosButton projectId={projectId} target={photoTarget} />}
                secondaryAction={{
                  label: 'Edit',
                  onPress: () => navigation.navigate('DonorForm', { projectId, donorId }),
                }}
                primaryAction={{
                  label: 'Add part',
                  icon: 'add',
                  onPress: () => navigation.navigate('PartForm', { projectId, donorId }),
                }}
              />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
