import { EmptyState } from '../../components/EmptyState';
import { MoneyText } from '../../components/MoneyText';
import { STATUS_TONES } from '../../components/parts/statusStyles';
import { BarChart, type Bar } from '../../components/projects/BarChart';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollContent } from '../../components/Screen';
import { VerticalStack } from '../../components/Stack';
import { StatTile, StatTileGroup } from '../../components/StatTile';
import type { ProjectStatistics } from '../../db/partTotals';
import { PART_STATUS_LABELS } from '../../domain/partStatus';
import { useFormatters } from '../../hooks/useFormatters';
import { useProjectStatistics } from '../../hooks/useProjects';
import type { ScreenProps } from '../../navigation/routeTypes';
import { TONES } from '../../theme/palettes';

function sortLargestFirst(bars: Bar[]): Bar[] {
  return [...bars].sort((first, second) => second.value - first.value);
}

function StatisticsContent({ statistics: { totals, byCategory, byStatus } }: { statistics: ProjectStatistics }) {
  const { formatMoney, formatNumber, formatWeight, isMoneyHidden } = useFormatters();
  const neededCosts = byStatus.find(({ status }) => status === 'needed')?.costs ?? [];

  function createCostBars(currency: string): Bar[] {
    const bars = byCategory.map(({ name, costs }) => {
      const cents = costs.find((cost) => cost.currency === currency)?.cents ?? 0;
      // Hidden amounts get equal bars, since length and order would reveal their proportions.
      return {
        label: name,
        value: isMoneyHidden ? Math.sign(cents) : cents,
        valueText: formatMoney({ cents, currency }),
        color: isMoneyHidden ? 'surfaceVariant' : 'primary',
      } as const;
    });
    return sortLargestFirst(bars);
  }

  return (
    <ScrollContent>
      <VerticalStack gap="small">
        <StatTileGroup>
          <StatTile icon="pricetag" label="Total cost" value={<MoneyText variant="row" amounts={totals.costs} />} />
          <StatTile icon="cart" label="Not bought yet" value={<MoneyText variant="row" amounts={neededCosts} />} />
        </StatTileGroup>
        <StatTileGroup>
          <StatTile icon="construct" label="Parts" value={formatNumber(totals.partCount)} />
          <StatTile
            icon="checkmark-circle"
            label="Installed"
            value={`${Math.floor((100 * totals.installedCount) / totals.partCount)}%`}
          />
          <StatTile icon="barbell" label="Total weight" value={formatWeight(totals.weightGrams)} />
        </StatTileGroup>
      </VerticalStack>
      {totals.costs.map(({ currency }) => (
        <BarChart
          key={currency}
          title={totals.costs.length > 1 ? `Cost by category in ${currency}` : 'Cost by category'}
          bars={createCostBars(currency)}
        />
      ))}
      <BarChart
        title="Weight by category"
        bars={sortLargestFirst(
          byCategory.map(({ name, weightGrams }) => ({
            label: name,
            value: weightGrams,
            valueText: formatWeight(weightGrams),
          })),
        )}
      />
      <BarChart
        title="Parts by status"
        bars={byStatus.map(({ status, partCount }) => ({
          label: PART_STATUS_LABELS[status],
          value: partCount,
          valueText: formatNumber(partCount),
          color: TONES[STATUS_TONES[status]].content,
        }))}
      />
    </ScrollContent>
  );
}

export function StatisticsScreen({ route, navigation }: ScreenProps<'Statistics'>) {
  const { projectId } = route.params;
  const statisticsQuery = useProjectStatistics(projectId);
  return (
    <Screen title="Statistics">
      <QueryView query={statisticsQuery}>
        {(statistics) =>
          statistics.totals.partCount > 0 ? (
            <StatisticsContent statistics={statistics} />
          ) : (
            <EmptyState
              icon="stats-chart-outline"
              title="Nothing to add up yet"
              message="Cost, weight and progress appear here as you log parts."
              action={{ label: 'Add part', icon: 'add', onPress: () => navigation.navigate('PartForm', { projectId }) }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
