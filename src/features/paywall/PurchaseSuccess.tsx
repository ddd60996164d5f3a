import { useIsFocused } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { playSuccessHaptic } from '@/components/haptics';
import { MessageView } from '@/components/MessageView';
import { Screen } from '@/components/Screen';
import { useAnnouncement } from '@/components/useAnnouncement';
import { navigateBack } from '@/features/navigation/navigateBack';
import { colors } from '@/theme/colors';

import { BenefitList } from './BenefitList';
import { PURCHASE_MESSAGES } from './billingMessages';

const RETURN_DELAY_MS = 2500;

export function PurchaseSuccess(): ReactElement {
  const { title, message } = PURCHASE_MESSAGES.subscribed;
  const isFocused = useIsFocused();
  useAnnouncement(title);

  useEffect(() => {
    if (!isFocused) return;
    playSuccessHaptic();
    const timeoutId = setTimeout(navigateBack, RETURN_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isFocused]);

  const checkMark = (
    <Animated.View entering={ZoomIn}>
      <View className="rounded-full bg-success/15 p-3">
        <View className="rounded-full bg-success p-4">
          <Check size={36} strokeWidth={3} color={colors.background} />
        </View>
      </View>
    </Animated.View>
  );

  return (
    <Screen>
      <MessageView artwork={checkMark} title={title} body={message}>
        <Card className="w-72 max-w-full">
          <BenefitList iconColor={colors.success} />
        </Card>
      </MessageView>
      <ActionBar className="border-t-0">
        <Button label="Continue" onPress={navigateBack} />
      </ActionBar>
    </Screen>
  );
}
