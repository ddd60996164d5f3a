import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Logo } from '@/features/common/Logo';
import { usePaywall } from '@/features/paywall/usePaywall';
import { useAppState } from '@/features/runtime/useAppState';
import { selectIsPro } from '@/store/selectors';

export function BrandHeader(): ReactElement {
  const isPro = useAppState(selectIsPro);
  const openPaywall = usePaywall();
  return (
    <View className="min-h-row flex-row items-center justify-between px-gutter">
      <View className="flex-row items-center gap-2.5">
        <Logo size={27} />
        <AppText variant="title" isCompact>
          Takemix
        </AppText>
        {isPro && (
          <View className="rounded-md bg-accent/15 px-1.5 py-1">
            <AppText variant="micro" className="uppercase text-accent">
              Pro
            </AppText>
          </View>
        )}
      </View>
      {!isPro && <Chip label="Get Pro" icon={Zap} onPress={() => openPaywall('upgrade')} />}
    </View>
  );
}
