import { CLEARANCE_RESULT_LABELS, WARNING_MARGIN_MM } from '../../domain/clearance';
import type { ClearanceCheck } from '../../domain/records';
import { formatClearanceName } from '../../domain/recordText';
import { joinDetails } from '../../domain/text';
import { markup, type MarkupContent } from '../print/markup';
import type { ReportContext } from './reportContext';
import { renderBadge, renderDetail, renderTable } from './reportElements';

function renderResult({ result, isResultOverridden }: ClearanceCheck): MarkupContent {
  return [renderBadge(CLEARANCE_RESULT_LABELS[result], result), renderDetail(isResultOverridden && 'Overridden')];
}

export function renderClearanceChecks(context: ReportContext): MarkupContent {
  const { formatDate, formatLength } = context.formatters;

  function renderSubject(check: ClearanceCheck): MarkupContent {
    const partNames = joinDetails(...check.partIds.map((partId) => context.namesById.get(partId)));
    return markup`<b>${formatClearanceName(check)}</b>${renderDetail(partNames && `Parts: ${partNames}`)}`;
  }

  return [
    markup`<p class="introduction">A gap under its minimum fails, and one less than ${WARNING_MARGIN_MM} mm over it is a warning. The builder can override a result.</p>`,
    renderTable(context, {
      rows: context.data.clearanceChecks,
      getNotes: (check) => check.notes,
      columns: [
        { title: 'Between', width: 46, renderCell: renderSubject },
        { title: 'Date', width: 14, renderCell: (check) => formatDate(check.measuredAt) },
        { title: 'Measured', width: 14, renderCell: (check) => formatLength(check.valueMm) },
        { title: 'Minimum', width: 14, renderCell: ({ minMm }) => minMm !== null && formatLength(minMm) },
        { title: 'Result', width: 12, renderCell: renderResult },
      ],
    }),
  ];
}
