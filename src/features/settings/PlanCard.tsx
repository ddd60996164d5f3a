import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Hint } from '@/components/Hint';
import { FREE_EXPORT_LIMIT } from '@/domain/limits';
import { Logo } from '@/features/common/Logo';
import { usePaywall } from '@/features/paywall/usePaywall';
import { useAppState } from '@/features/runtime/useAppState';
import { selectIsPro } from '@/store/selectors';

export function PlanCard(): ReactElement {
  const isPro = useAppState(selectIsPro);
  const isCached = useAppState((state) => state.entitlement?.source === 'cache');
  const openPaywall = usePaywall();

  return (
    <Card className="gap-3 border border-accent/30">
      <View className="min-h-touch flex-row flex-wrap content-center items-center gap-3">
        <Logo size={32} />
        <View className="shrink grow basis-24">
          <AppText variant="headline">{isPro ? 'Takemix Pro' : 'Free plan'}</AppText>
          <AppText variant="caption">
            {isPro ? 'Unlimited exports' : `${FREE_EXPORT_LIMIT} exports per project`}
          </AppText>
        </View>
        {isPro ? (
          <Hint tone="success" message="Active" />
        ) : (
          <Button label="Upgrade" size="small" onPress={() => openPaywall('upgrade')} />
        )}
      </View>
      {isPro && isCached && (
        <Hint icon={CloudOff} message="Not connected to the store. Pro keeps working offline." />
      )}
    </Card>
  );
}
