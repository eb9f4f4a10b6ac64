import { useState } from 'react';

import { CompareOverlay } from '../../components/photos/CompareOverlay';
import { CompareSideBySide, CompareStacked } from '../../components/photos/ComparePanes';
import { GalleryScreen } from '../../components/photos/GalleryScreen';
import { DeletedState, QueryView } from '../../components/QueryView';
import { Toolbar } from '../../components/Toolbar';
import type { Photo } from '../../domain/records';
import { combineQueries } from '../../hooks/useDatabaseQuery';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/routeTypes';

const MODES = {
  overlay: { label: 'Overlay', icon: 'contrast-outline', CompareView: CompareOverlay },
  sideBySide: { label: 'Side by side', icon: 'book-outline', CompareView: CompareSideBySide },
  stacked: { label: 'Stacked', icon: 'reorder-two-outline', CompareView: CompareStacked },
} as const;

type Mode = (typeof MODES)[keyof typeof MODES];

function Comparison({ olderPhoto, newerPhoto }: { olderPhoto: Photo; newerPhoto: Photo }) {
  const [mode, setMode] = useState<Mode>(MODES.overlay);
  const [isSwapped, setIsSwapped] = useState(false);
  const { CompareView } = mode;
  return (
    <>
      <CompareView firstPhoto={isSwapped ? newerPhoto : olderPhoto} secondPhoto={isSwapped ? olderPhoto : newerPhoto} />
      <Toolbar
        items={[
          ...Object.values(MODES).map((option) => ({
            ...option,
            isActive: option === mode,
            onPress: () => setMode(option),
          })),
          { label: 'Swap', icon: 'swap-horizontal', onPress: () => setIsSwapped(!isSwapped) },
        ]}
      />
    </>
  );
}

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const [firstId, secondId] = route.params.photoIds;
  const photosQuery = combineQueries(useRecord('photo', firstId), useRecord('photo', secondId));
  return (
    <GalleryScreen title="Compare">
      <QueryView query={photosQuery}>
        {([first, second]) => {
          if (!first || !second) return <DeletedState recordLabel="photo" />;
          const [olderPhoto, newerPhoto] = first.takenAt <= second.takenAt ? [first, second] : [second, first];
          return <Comparison olderPhoto={olderPhoto} newerPhoto={newerPhoto} />;
        }}
      </QueryView>
    </GalleryScreen>
  );
}
