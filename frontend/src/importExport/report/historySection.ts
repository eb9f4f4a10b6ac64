import { toCalendarDate } from '../../domain/calendarDate';
import type { Formatters } from '../../domain/formatters';
import { describeModification } from '../../domain/historyText';
import type { Modification } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { markup, type MarkupContent } from '../print/markup';
import type { ReportContext } from './reportContext';
import { renderDetail, renderTable } from './reportElements';

function renderChange(entry: Modification, formatters: Formatters): MarkupContent {
  const { title, details } = describeModification(entry, formatters);
  if (entry.kind === 'automatic') return joinDetails(title, ...details);
  const writtenDate = toCalendarDate(new Date(entry.createdAt));
  const backdatingNote = writtenDate > entry.date && `Written down on ${formatters.formatDate(writtenDate)}`;
  return markup`<b class="logged">${title}</b>${renderDetail(backdatingNote)}`;
}

export function renderHistory(context: ReportContext): MarkupContent {
  const { data, formatters, namesById } = context;
  return [
    markup`<p class="introduction">Oldest first. Entries <b class="logged">in bold</b> are the builder’s own words. Fendertag recorded the others on the day that a part was added or edited.</p>`,
    renderTable(context, {
      rows: data.history,
      columns: [
        { title: 'Date', width: 13, renderCell: (entry) => formatters.formatDate(entry.date) },
        { title: 'Part', width: 23, renderCell: (entry) => namesById.get(entry.partId) },
        { title: 'Change', width: 64, renderCell: (entry) => renderChange(entry, formatters) },
      ],
    }),
  ];
}
