import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PlanPicker } from '../../components/pro/PlanPicker';
import { ProHero } from '../../components/pro/ProHero';
import { TierComparison } from '../../components/pro/TierComparison';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollContent } from '../../components/Screen';
import { VerticalStack } from '../../components/Stack';
import { getPurchaseLabel, type Plan } from '../../domain/plans';
import { useBillingActions, usePlans } from '../../hooks/useBilling';
import type { ScreenProps } from '../../navigation/routeTypes';
import { BillingError } from '../../services/billing';
import { useIsPro } from '../../store/entitlementStore';

export function ProScreen({ route, navigation }: ScreenProps<'Pro'>) {
  const isPro = useIsPro();
  const plansQuery = usePlans();
  const { purchasePlan, restorePurchases, pendingAction } = useBillingActions(closeScreen);
  const [selectedProductId, setSelectedProductId] = useState<string | null>(null);
  const plans = Array.isArray(plansQuery.data) ? plansQuery.data : [];
  const selectedPlan = plans.find((plan) => plan.productId === selectedProductId) ?? plans[0];
  useEffect(() => Keyboard.dismiss(), []);

  function closeScreen() {
    // The builder can leave before the store answers.
    if (navigation.isFocused()) navigation.goBack();
  }

  function renderPlans(result: Plan[] | BillingError) {
    if (selectedPlan) return <PlanPicker plans={plans} selectedPlan={selectedPlan} onSelect={setSelectedProductId} />;
    const { code, userMessage } = result instanceof BillingError ? result : new BillingError('unavailable');
    const retryAction = code === 'unavailable' ? undefined : { label: 'Try again', onPress: plansQuery.refetch };
    return <Notice icon="storefront-outline" tone="neutral" message={userMessage} action={retryAction} />;
  }

  return (
    <Screen title="Fendertag Pro" isForm>
      <ScrollContent>
        <VerticalStack>
          <ProHero reason={route.params.reason} />
          {!isPro && <QueryView query={plansQuery}>{renderPlans}</QueryView>}
          <TierComparison />
          <Button
            variant="link"
            label="Restore purchases"
            isBusy={pendingAction === 'restore'}
            onPress={restorePurchases}
          />
        </VerticalStack>
      </ScrollContent>
      {!isPro && selectedPlan && (
        <BottomBar
          primaryAction={{
            label: getPurchaseLabel(selectedPlan),
            isBusy: pendingAction === 'purchase',
            onPress: () => purchasePlan(selectedPlan),
          }}
        />
      )}
    </Screen>
  );
}
