import { PART_STATUS_LABELS } from '../../domain/partStatus';
import { markup, type MarkupContent } from '../print/markup';
import type { ReportContext } from './reportContext';
import { renderGroupHeading, renderTiles } from './reportElements';

interface Bar {
  label: string;
  value: number;
  className?: string;
}

function renderBarChart(
  title: string,
  summary: string,
  bars: Bar[],
  formatValue: (value: number) => string,
): MarkupContent {
  const maxValue = Math.max(0, ...bars.map((bar) => bar.value));
  if (maxValue === 0) return null;
  const rows = bars
    .filter((bar) => bar.value > 0)
    .map(
      ({ label, value, className }) => markup`<div class="bar">
        <span>${label}</span>
        <div><div class="${className}" style="width: ${(100 * value) / maxValue}%"></div></div>
        <b>${formatValue(value)}</b>
      </div>`,
    );
  return markup`<div class="unbreakable">${renderGroupHeading(title, summary)}${rows}</div>`;
}

function compareLargestFirst(first: Bar, second: Bar): number {
  return second.value - first.value;
}

/** Says how complete a total is, since parts without a value are skipped. */
function describeCoverage({ data: { parts }, formatters }: ReportContext, field: 'priceCents' | 'weightGrams'): string {
  const recordedCount = parts.filter((part) => part[field] !== null).length;
  return `Recorded for ${formatters.formatNumber(recordedCount)} of ${formatters.formatCount(parts.length, 'part')}`;
}

function renderCostCharts(context: ReportContext): MarkupContent {
  const { totals, byCategory } = context.data.statistics;
  return totals.costs.map(({ currency }) => {
    const title = totals.costs.length > 1 ? `Cost by category in ${currency}` : 'Cost by category';
    const bars = byCategory.map(({ name, costs }) => ({
      label: name,
      value: costs.find((cost) => cost.currency === currency)?.cents ?? 0,
    }));
    const formatCents = (cents: number) => context.formatters.formatMoney({ cents, currency });
    return renderBarChart(title, describeCoverage(context, 'priceCents'), bars.sort(compareLargestFirst), formatCents);
  });
}

export function renderStatistics(context: ReportContext): MarkupContent {
  const { totals, byCategory, byStatus } = context.data.statistics;
  const { formatCosts, formatNumber, formatWeight, isMoneyHidden } = context.formatters;
  const neededCosts = byStatus.find(({ status }) => status === 'needed')?.costs ?? [];
  const weightBars = byCategory.map(({ name, weightGrams }) => ({ label: name, value: weightGrams }));
  const statusBars = byStatus.map(({ status, partCount }) => ({
    label: PART_STATUS_LABELS[status],
    value: partCount,
    className: status,
  }));
  return [
    renderTiles([
      { label: 'Parts', value: formatNumber(totals.partCount) },
      { label: 'Installed', value: formatNumber(totals.installedCount) },
      { label: 'Total cost', value: formatCosts(totals.costs) },
      { label: 'Of that, not bought yet', value: formatCosts(neededCosts) },
      { label: 'Total weight', value: formatWeight(totals.weightGrams) },
    ]),
    !isMoneyHidden && renderCostCharts(context),
    renderBarChart(
      'Weight by category',
      describeCoverage(context, 'weightGrams'),
      weightBars.sort(compareLargestFirst),
      formatWeight,
    ),
    renderBarChart('Parts by status', '', statusBars, formatNumber),
  ];
}
