import { View } from 'react-native';

import { HIDDEN_MONEY_TEXT, type Money } from '../domain/money';
import { useFormatters } from '../hooks/useFormatters';
import { Tag } from './Badge';
import { Text, type TextProps } from './Text';

/** A standalone amount or total. Hidden, it gets an icon so that "•••" does not look like a menu button. */
export function MoneyText({ amounts, ...textProps }: { amounts: Money[] } & Omit<TextProps, 'children'>) {
  const { formatCosts, isMoneyHidden } = useFormatters();
  if (!isMoneyHidden) return <Text {...textProps}>{formatCosts(amounts)}</Text>;
  return (
    <View accessible role="img" aria-label="Amount hidden">
      <Tag icon="eye-off-outline" label={HIDDEN_MONEY_TEXT} />
    </View>
  );
}
