import { useNavigation } from '@react-navigation/native';

import type { SpreadsheetPart } from '../../domain/spreadsheetPart';
import { useFormatters } from '../../hooks/useFormatters';
import { useImportDraft } from '../../hooks/useImportDraft';
import { usePartImport } from '../../hooks/useSpreadsheet';
import type { Table } from '../../importExport/csv/readTable';
import { BottomBar } from '../BottomBar';
import { ChosenFileCard } from '../ChosenFileCard';
import { DiscardSheet } from '../form/DiscardSheet';
import { ProgressSheet } from '../ProgressSheet';
import { Screen } from '../Screen';
import { ImportDetailList } from './ImportDetailList';
import { ImportSummary } from './ImportSummary';

interface ImportPreviewProps {
  projectId: string;
  fileName: string;
  table: Table;
  existingParts: SpreadsheetPart[];
  onChangeFile: () => unknown;
}

export function ImportPreview({ projectId, fileName, table, existingParts, onChangeFile }: ImportPreviewProps) {
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const { runImport, progress, cancelOperation } = usePartImport();
  const state = useImportDraft(table, existingParts);
  const { draft, plan, controller } = state;
  const openQuestionCount = plan.questions.filter(({ key }) => !draft.answers[key]).length;

  function submitImport() {
    const openParts = () => navigation.navigate('ProjectHome', { projectId, screen: 'Parts' }, { pop: true });
    return controller.submitForm(
      () => runImport({ projectId, fileName, importedParts: plan.parts }),
      () => controller.closeForm(openParts),
    );
  }

  return (
    <Screen title="Import parts">
      <ImportDetailList state={state}>
        <ChosenFileCard icon="grid-outline" title={fileName} onChange={onChangeFile} />
        <ImportSummary state={state} />
      </ImportDetailList>
      <BottomBar
        primaryAction={{
          label:
            openQuestionCount > 0
              ? `Answer ${formatCount(openQuestionCount, 'question')} first`
              : `Import ${formatCount(plan.parts.length, 'part')}`,
          disabled: openQuestionCount > 0 || plan.parts.length === 0,
          onPress: submitImport,
        }}
      />
      {progress && <ProgressSheet title="Importing parts" progress={progress} onCancel={cancelOperation} />}
      {controller.discardPrompt && <DiscardSheet {...controller.discardPrompt} />}
    </Screen>
  );
}
