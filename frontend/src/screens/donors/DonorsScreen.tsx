import { CardSegment, getRowPosition } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { List } from '../../components/List';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { joinDetails } from '../../domain/text';
import { formatVehicleName, formatVehicleNumber } from '../../domain/vehicle';
import { useDonors } from '../../hooks/useDonors';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/routeTypes';

export function DonorsScreen({ route, navigation }: ScreenProps<'Donors'>) {
  const { projectId } = route.params;
  const { formatCount } = useFormatters();
  const donorsQuery = useDonors(projectId);
  const addDonorAction = {
    label: 'Add donor',
    icon: 'add',
    onPress: () => navigation.navigate('DonorForm', { projectId }),
  } as const;

  return (
    <Screen title="Donors">
      <QueryView query={donorsQuery}>
        {(donors) =>
          donors.length === 0 ? (
            <EmptyState
              icon="car-outline"
              title="No donors yet"
              message="Add the vehicles you take parts from, and each part remembers where it came from."
              action={addDonorAction}
            />
          ) : (
            <>
              <List
                data={donors}
                keyExtractor={(donor) => donor.id}
                renderItem={({ item, index }) => (
                  <CardSegment {...getRowPosition(index, donors.length)}>
                    <Row
                      leading={<PhotoThumbnail photoId={item.photoId} icon="car-outline" />}
                      title={formatVehicleName(item)}
                      subtitle={joinDetails(formatCount(item.partCount, 'part'), formatVehicleNumber(item))}
                      onPress={() => navigation.navigate('DonorDetail', { donorId: item.id })}
                    />
                  </CardSegment>
                )}
              />
              <FloatingButton {...addDonorAction} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
