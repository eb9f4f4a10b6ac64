import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FREE_PART_LIMIT, FREE_PROJECT_LIMIT } from '../../domain/tierLimits';
import { createStyles } from '../../theme/createStyles';
import { RowGroup } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

const ALLOWANCE_ICONS = { included: 'checkmark', 'not included': 'remove', unlimited: 'infinite' } as const;

/** A number is a limit. */
type Allowance = number | keyof typeof ALLOWANCE_ICONS;

const FEATURES: { label: string; free: Allowance; pro: Allowance }[] = [
  { label: 'Builds', free: FREE_PROJECT_LIMIT, pro: 'unlimited' },
  { label: 'Parts', free: FREE_PART_LIMIT, pro: 'unlimited' },
  { label: 'Photos, wiring and reports', free: 'included', pro: 'included' },
  { label: 'Box label scanning', free: 'not included', pro: 'included' },
  { label: 'Garage mode and dictation', free: 'not included', pro: 'included' },
  { label: 'Sync between devices', free: 'not included', pro: 'included' },
  { label: 'No upgrade banner', free: 'not included', pro: 'included' },
];

function AllowanceMark({ allowance, color }: { allowance: Allowance; color: 'primary' | 'onSurfaceVariant' }) {
  if (typeof allowance !== 'number') return <Icon name={ALLOWANCE_ICONS[allowance]} color={color} />;
  return (
    <Text variant="label" color={color}>
      {allowance}
    </Text>
  );
}

interface ComparisonRowProps {
  accessibilityLabel: string;
  heading: ReactNode;
  freeCell: ReactNode;
  proCell: ReactNode;
}

function ComparisonRow({ accessibilityLabel, heading, freeCell, proCell }: ComparisonRowProps) {
  const styles = useStyles();
  return (
    <View accessible aria-label={accessibilityLabel} style={styles.row}>
      <View style={styles.heading}>{heading}</View>
      <View style={styles.cell}>{freeCell}</View>
      <View style={[styles.cell, styles.proCell]}>{proCell}</View>
    </View>
  );
}

export function TierComparison() {
  return (
    <RowGroup>
      <ComparisonRow
        accessibilityLabel="What you get with Free and with Pro"
        heading={<Text variant="row">What you get</Text>}
        freeCell={<Text variant="row">Free</Text>}
        proCell={
          <Text variant="row" color="primary">
            Pro
          </Text>
        }
      />
      {FEATURES.map(({ label, free, pro }) => (
        <ComparisonRow
          key={label}
          accessibilityLabel={`${label}. Free: ${free}. Pro: ${pro}.`}
          heading={<Text>{label}</Text>}
          freeCell={<AllowanceMark allowance={free} color="onSurfaceVariant" />}
          proCell={<AllowanceMark allowance={pro} color="primary" />}
        />
      ))}
    </RowGroup>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row' },
  heading: { flex: 1, paddingLeft: spacing.medium, paddingVertical: spacing.tiny + 2 },
  cell: { width: '19%', alignItems: 'center', justifyContent: 'center' },
  proCell: { backgroundColor: colors.primaryContainer },
}));
