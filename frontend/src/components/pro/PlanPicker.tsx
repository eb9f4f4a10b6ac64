import { View } from 'react-native';

import { describePlanPrice, describePlanTerms, PLAN_PERIOD_LABELS, type Plan } from '../../domain/plans';
import { RowGroup } from '../Card';
import { Row } from '../Row';
import { SelectionMark } from '../SelectionMark';
import { VerticalStack } from '../Stack';
import { Text } from '../Text';

interface PlanPickerProps {
  plans: Plan[];
  selectedPlan: Plan;
  onSelect: (productId: string) => void;
}

/** The store's plans, and the terms of the selected one. Store prices stay visible while money is hidden. */
export function PlanPicker({ plans, selectedPlan, onSelect }: PlanPickerProps) {
  return (
    <VerticalStack gap="small">
      <View role="radiogroup" aria-label="Plans">
        <RowGroup>
          {plans.map((plan) => (
            <Row
              key={plan.productId}
              role="radio"
              aria-checked={plan === selectedPlan}
              leading={<SelectionMark isSelected={plan === selectedPlan} />}
              title={PLAN_PERIOD_LABELS[plan.period]}
              subtitle={plan.trialDayCount !== null && `First ${plan.trialDayCount} days free`}
              trailing={<Text variant="row">{describePlanPrice(plan)}</Text>}
              onPress={() => onSelect(plan.productId)}
            />
          ))}
        </RowGroup>
      </View>
      <Text variant="detail" color="onSurfaceVariant">
        {describePlanTerms(selectedPlan)}
      </Text>
    </VerticalStack>
  );
}
