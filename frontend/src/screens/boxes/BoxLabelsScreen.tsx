import { useState } from 'react';

import { BottomBar } from '../../components/BottomBar';
import { BoxSelectionField } from '../../components/boxes/BoxSelectionField';
import { LabelSheetField, StartSlotField } from '../../components/boxes/LabelFields';
import { LabelPagePreview } from '../../components/boxes/LabelPagePreview';
import { EmptyState } from '../../components/EmptyState';
import { FieldRow } from '../../components/form/Field';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { ProgressSheet } from '../../components/ProgressSheet';
import { DeletedState, QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { VerticalStack } from '../../components/Stack';
import type { Box } from '../../domain/records';
import { useBoxes } from '../../hooks/useBoxes';
import { combineQueries } from '../../hooks/useDatabaseQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { useLabelPrinting, useLabelSheetPreference } from '../../hooks/useLabels';
import { useRecord } from '../../hooks/useRecord';
import { LABEL_SHEETS, paginateLabels, type LabelSheetId } from '../../importExport/labels/labelSheets';
import type { ScreenProps } from '../../navigation/routeTypes';

interface LabelSetupProps {
  projectName: string;
  projectBoxes: Box[];
  initialBoxIds: string[];
  initialSheetId: LabelSheetId;
  onChangeSheet: (sheetId: LabelSheetId) => unknown;
}

function LabelSetup({ projectName, projectBoxes, initialBoxIds, initialSheetId, onChangeSheet }: LabelSetupProps) {
  const { formatCount } = useFormatters();
  const { printLabels, progress, cancelOperation } = useLabelPrinting();
  const [boxIds, setBoxIds] = useState(initialBoxIds);
  const [sheetId, setSheetId] = useState(initialSheetId);
  const [startIndex, setStartIndex] = useState(0);
  const sheet = LABEL_SHEETS[sheetId];
  const boxes = projectBoxes.filter((box) => boxIds.includes(box.id));
  const pages = paginateLabels(sheet, boxes, startIndex);

  function changeSheet(nextSheetId: LabelSheetId) {
    if (nextSheetId === sheetId) return;
    setSheetId(nextSheetId);
    setStartIndex(0);
    onChangeSheet(nextSheetId);
  }

  return (
    <>
      <List
        data={pages}
        ListHeaderComponent={
          <VerticalStack>
            <BoxSelectionField placeholder="Choose" boxes={projectBoxes} selectedIds={boxIds} onChange={setBoxIds} />
            <FieldRow weights={[3, 2]}>
              <LabelSheetField sheetId={sheetId} onChange={changeSheet} />
              <StartSlotField sheet={sheet} startIndex={startIndex} onChange={setStartIndex} />
            </FieldRow>
            <Notice icon="print-outline" message="Print single-sided, at 100% scale." />
          </VerticalStack>
        }
        ListEmptyComponent={<EmptyState icon="qr-code-outline" title="Choose the boxes to label" />}
        renderItem={({ item: slots, index }) => (
          <>
            <SectionHeader title={`Sheet ${index + 1} of ${pages.length}`} />
            <LabelPagePreview sheet={sheet} slots={slots} projectName={projectName} />
          </>
        )}
      />
      <BottomBar
        primaryAction={{
          label: `Print ${formatCount(boxes.length, 'label')}`,
          icon: 'print-outline',
          disabled: boxes.length === 0,
          onPress: () => printLabels({ sheet, boxes, projectName, startIndex }),
        }}
      />
      {progress && <ProgressSheet title="Making labels" progress={progress} onCancel={cancelOperation} />}
    </>
  );
}

export function BoxLabelsScreen({ route }: ScreenProps<'BoxLabels'>) {
  const { projectId, boxId } = route.params;
  const { sheetIdQuery, saveSheetId } = useLabelSheetPreference();
  const recordsQuery = combineQueries(useRecord('project', projectId), useBoxes(projectId));
  return (
    <Screen title="Print labels">
      <QueryView query={combineQueries(recordsQuery, sheetIdQuery)}>
        {([[project, projectBoxes], sheetId]) =>
          project ? (
            <LabelSetup
              projectName={project.name}
              projectBoxes={projectBoxes}
              initialBoxIds={boxId ? [boxId] : projectBoxes.map((box) => box.id)}
              initialSheetId={sheetId}
              onChangeSheet={saveSheetId}
            />
          ) : (
            <DeletedState recordLabel="build" />
          )
        }
      </QueryView>
    </Screen>
  );
}
