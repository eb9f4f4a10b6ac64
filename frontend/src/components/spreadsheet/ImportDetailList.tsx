import { useMemo, useState, type ReactNode } from 'react';

import type { SpreadsheetPart } from '../../domain/spreadsheetPart';
import { useFormatters } from '../../hooks/useFormatters';
import type { ImportDraftState } from '../../hooks/useImportDraft';
import type { SkippedRow } from '../../importExport/csv/classifyRows';
import type { Column } from '../../importExport/csv/columnFields';
import type { ImportPlan } from '../../importExport/csv/planImport';
import type { CellIssue, PriceIssue } from '../../importExport/csv/readPart';
import { createStyles } from '../../theme/createStyles';
import { CardSegment, getRowPosition } from '../Card';
import { Chip, ChipGroup } from '../Chip';
import { EmptyState } from '../EmptyState';
import { List } from '../List';
import { VerticalStack } from '../Stack';
import { ColumnRow, HeaderChoiceRow } from './ColumnRows';
import { CellIssueRow, PriceIssueRow, SkippedTableRow } from './IssueRows';
import { PlannedPartRow } from './PlannedPartRow';

type Entry =
  | { kind: 'header' }
  | { kind: 'column'; column: Column }
  | { kind: 'part'; part: SpreadsheetPart }
  | { kind: 'priceIssue'; issue: PriceIssue }
  | { kind: 'cellIssue'; issue: CellIssue }
  | { kind: 'skippedRow'; row: SkippedRow };

type Tab = 'columns' | 'parts' | 'issues';

function listEntries(columns: Column[], plan: ImportPlan): Record<Tab, Entry[]> {
  return {
    columns: [...columns.map((column): Entry => ({ kind: 'column', column })), { kind: 'header' }],
    parts: plan.parts.map((part) => ({ kind: 'part', part })),
    issues: [
      ...plan.priceIssues.map((issue): Entry => ({ kind: 'priceIssue', issue })),
      ...plan.skippedRows.map((row): Entry => ({ kind: 'skippedRow', row })),
      ...plan.cellIssues.map((issue): Entry => ({ kind: 'cellIssue', issue })),
    ],
  };
}

function EntryRow({ entry, state }: { entry: Entry; state: ImportDraftState }) {
  switch (entry.kind) {
    case 'header':
      return <HeaderChoiceRow table={state.draft.table} onChange={state.chooseHeaderRow} />;
    case 'column':
      return <ColumnRow column={entry.column} onChange={(field) => state.mapColumn(entry.column.index, field)} />;
    case 'part':
      return <PlannedPartRow part={entry.part} />;
    case 'priceIssue':
      return <PriceIssueRow issue={entry.issue} onCorrect={state.correctRow} />;
    case 'cellIssue':
      return <CellIssueRow issue={entry.issue} />;
    case 'skippedRow':
      return <SkippedTableRow row={entry.row} onCorrect={state.correctRow} />;
  }
}

/** Lists an import's columns, parts or issues under `children`, which scroll away with it. */
export function ImportDetailList({ state, children }: { state: ImportDraftState; children: ReactNode }) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const [selectedTab, setSelectedTab] = useState<Tab>('columns');
  const { draft, plan } = state;
  const entriesByTab = useMemo(() => listEntries(draft.columns, plan), [draft.columns, plan]);
  const entries = entriesByTab[selectedTab];
  const tabs: { tab: Tab; label: string }[] = [
    { tab: 'columns', label: `Columns ${draft.columns.length}` },
    { tab: 'parts', label: `Parts ${formatNumber(plan.parts.length)}` },
    { tab: 'issues', label: `To check ${formatNumber(entriesByTab.issues.length)}` },
  ];
  return (
    <List
      data={entries}
      getItemType={(entry) => entry.kind}
      ListHeaderComponent={
        <VerticalStack style={styles.header}>
          {children}
          <ChipGroup>
            {tabs.map(({ tab, label }) => (
              <Chip key={tab} label={label} isSelected={tab === selectedTab} onPress={() => setSelectedTab(tab)} />
            ))}
          </ChipGroup>
        </VerticalStack>
      }
      ListEmptyComponent={
        selectedTab === 'issues' ? (
          <EmptyState icon="checkmark-done" title="Every cell was read" />
        ) : (
          <EmptyState icon="construct-outline" title="No parts to import" />
        )
      }
      renderItem={({ item, index }) => (
        <CardSegment {...getRowPosition(index, entries.length)}>
          <EntryRow entry={item} state={state} />
        </CardSegment>
      )}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { paddingBottom: spacing.small },
}));
