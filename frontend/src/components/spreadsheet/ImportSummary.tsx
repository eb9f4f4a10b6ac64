import { FREE_PART_LIMIT } from '../../domain/tierLimits';
import { useFormatters } from '../../hooks/useFormatters';
import type { ImportDraftState } from '../../hooks/useImportDraft';
import { useTierUsage } from '../../hooks/useTierUsage';
import { getColumnName } from '../../importExport/csv/columnFields';
import { Card } from '../Card';
import { MoneyText } from '../MoneyText';
import { Notice } from '../Notice';
import { StatTile, StatTileGroup } from '../StatTile';
import { SwitchRow } from '../SwitchRow';
import { FormatQuestionCard } from './FormatQuestionCard';
import { useCellFormatter } from './useCellFormatter';

function FreeLimitNotice({ importedCount }: { importedCount: number }) {
  const { formatNumber } = useFormatters();
  const usage = useTierUsage();
  const partCount = (usage?.partCount ?? 0) + importedCount;
  if (!usage || partCount <= FREE_PART_LIMIT) return null;
  return (
    <Notice
      icon="lock-closed-outline"
      message={`This import needs Pro. It makes ${formatNumber(partCount)} parts, and the free version holds ${FREE_PART_LIMIT}.`}
    />
  );
}

/** The totals of an import, and everything that the builder has to decide or know before it. */
export function ImportSummary({ state }: { state: ImportDraftState }) {
  const { draft, plan, answerQuestion, setSkipsDuplicates } = state;
  const { formatCount, formatNumber } = useFormatters();
  const formatCell = useCellFormatter();
  const isCostKnown = plan.questions.every(({ key }) => key === 'dateOrder' || draft.answers[key]);
  const emptyPriceCount = plan.priceIssues.filter((issue) => !issue.correctedPrice).length;
  const ignoredNames = draft.columns.filter(({ field }) => field === 'ignored').map(getColumnName);
  return (
    <>
      <StatTileGroup>
        <StatTile icon="construct" label="Parts" value={formatNumber(plan.parts.length)} />
        <StatTile
          icon="pricetag"
          label="Total cost"
          value={isCostKnown ? <MoneyText variant="row" amounts={plan.costs} /> : 'Answer below'}
        />
      </StatTileGroup>
      {plan.questions.map((question) => (
        <FormatQuestionCard key={question.key} question={question} answers={draft.answers} onAnswer={answerQuestion} />
      ))}
      {plan.duplicateCount > 0 && (
        <Card>
          <SwitchRow
            icon="copy-outline"
            title="Skip duplicates"
            subtitle={`This build already has ${formatNumber(plan.duplicateCount)} of these parts.`}
            isOn={draft.skipsDuplicates}
            onChange={setSkipsDuplicates}
          />
        </Card>
      )}
      <FreeLimitNotice importedCount={plan.parts.length} />
      {emptyPriceCount > 0 && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          message={`${formatCount(emptyPriceCount, 'price')} can’t be read and will be left empty. You can correct that under To check.`}
        />
      )}
      {ignoredNames.length > 0 && (
        <Notice
          tone="neutral"
          icon="remove-circle-outline"
          message={`${formatCount(ignoredNames.length, 'column')} left out: ${formatCell(ignoredNames.join(', '))}`}
        />
      )}
    </>
  );
}
