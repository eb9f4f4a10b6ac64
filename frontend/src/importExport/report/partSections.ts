import { groupByKey } from '../../domain/collections';
import { getPartPrice } from '../../domain/money';
import { PART_STATUS_LABELS } from '../../domain/partStatus';
import type { Part } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { formatVehicleName, formatVehicleNumber } from '../../domain/vehicle';
import { markup, type MarkupContent } from '../print/markup';
import type { ReportContext } from './reportContext';
import { renderBadge, renderDetail, renderGroupHeading, renderTable, type Column } from './reportElements';

// The three sections that list parts: by category, by donor and by box.

function createPartColumns({ formatters, namesById }: ReportContext) {
  const { formatDate, formatMoney, formatNumber, formatWeight } = formatters;
  return {
    name: {
      title: 'Part',
      width: 19,
      renderCell: ({ name, quantity }) =>
        markup`<b>${name}</b>${quantity !== 1 && ` ×\u00a0${formatNumber(quantity)}`}`,
    },
    number: { title: 'Number', width: 11, renderCell: (part) => part.partNumber },
    supplier: { title: 'Supplier', width: 13, renderCell: (part) => part.supplier },
    donor: { title: 'Donor', width: 16, renderCell: (part) => namesById.get(part.donorId) },
    status: {
      title: 'Status',
      width: 10.5,
      renderCell: ({ status }) => renderBadge(PART_STATUS_LABELS[status], status),
    },
    installDate: {
      title: 'Installed',
      width: 12,
      renderCell: ({ installDate }) => installDate && formatDate(installDate),
    },
    weight: {
      title: 'Weight',
      width: 8.5,
      isNumeric: true,
      renderCell: ({ weightGrams }) => weightGrams !== null && formatWeight(weightGrams),
    },
    price: {
      title: 'Price',
      width: 12,
      isNumeric: true,
      renderCell(part) {
        const price = getPartPrice(part);
        return price && formatMoney(price);
      },
    },
  } satisfies Record<string, Column<Part>>;
}

export function renderParts(context: ReportContext): MarkupContent {
  const { parts, statistics } = context.data;
  const { formatCosts, formatCount, formatWeight } = context.formatters;
  const columns: Column<Part>[] = Object.values(createPartColumns(context));
  const categoryIds = new Set(statistics.byCategory.map((category) => category.categoryId));
  const partsByCategoryId = groupByKey(parts, ({ categoryId }) => (categoryIds.has(categoryId) ? categoryId : null));
  return statistics.byCategory.map(({ categoryId, name, partCount, weightGrams, costs }) => {
    const rows = partsByCategoryId.get(categoryId);
    const summary = joinDetails(
      formatCount(partCount, 'part'),
      weightGrams > 0 && formatWeight(weightGrams),
      costs.length > 0 && formatCosts(costs),
    );
    const heading = renderGroupHeading(name, summary);
    return rows && renderTable(context, { heading, columns, rows, getNotes: (part) => part.notes });
  });
}

export function renderDonors(context: ReportContext): MarkupContent {
  const { name, number, status, installDate, price } = createPartColumns(context);
  const partsByDonorId = groupByKey(context.data.parts, (part) => part.donorId);
  return context.data.donors.map((donor) => {
    const rows = partsByDonorId.get(donor.id) ?? [];
    const summary = joinDetails(
      formatVehicleNumber(donor),
      `gave ${context.formatters.formatCount(rows.length, 'part')}`,
    );
    const heading = markup`${renderGroupHeading(formatVehicleName(donor), summary)}${renderDetail(donor.notes)}`;
    return renderTable(context, { heading, columns: [name, number, status, installDate, price], rows });
  });
}

export function renderBoxes(context: ReportContext): MarkupContent {
  const { name, number, donor, status } = createPartColumns(context);
  const partsByBoxId = groupByKey(context.data.parts, (part) => part.boxId);
  return context.data.boxes.map((box) => {
    const rows = partsByBoxId.get(box.id) ?? [];
    const countText = rows.length === 0 ? 'Empty' : context.formatters.formatCount(rows.length, 'part');
    const heading = renderGroupHeading(box.name, joinDetails(box.location, countText));
    return renderTable(context, { heading, columns: [name, number, donor, status], rows });
  });
}
