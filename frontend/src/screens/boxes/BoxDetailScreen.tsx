import { BoxContents } from '../../components/boxes/BoxContents';
import { BoxMenu } from '../../components/boxes/BoxMenu';
import { DeletedState, QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useBoxDetail } from '../../hooks/useBoxes';
import type { ScreenProps } from '../../navigation/routeTypes';

export function BoxDetailScreen({ route }: ScreenProps<'BoxDetail'>) {
  const detailQuery = useBoxDetail(route.params.boxId);
  const box = detailQuery.data?.box;
  return (
    <Screen title="Box" headerActions={box && <BoxMenu box={box} />}>
      <QueryView query={detailQuery}>
        {(detail) =>
          detail ? (
            <BoxContents detail={detail} onEndReached={detailQuery.loadMore} />
          ) : (
            <DeletedState recordLabel="box" />
          )
        }
      </QueryView>
    </Screen>
  );
}
