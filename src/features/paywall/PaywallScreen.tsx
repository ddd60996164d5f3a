import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Message } from '@/components/Message';
import { Screen } from '@/components/Screen';
import { FanArtwork } from '@/features/common/FanArtwork';
import { navigateBack } from '@/features/navigation/navigateBack';
import { useAppState, useProject } from '@/features/runtime/useAppState';
import { selectIsPro } from '@/store/selectors';
import { maxFontScales } from '@/theme/typography';

import rightImage from '../../../assets/artwork/body-3.jpg';
import frontImage from '../../../assets/artwork/hook-2.jpg';
import leftImage from '../../../assets/artwork/hook-4.jpg';
import { BenefitList } from './BenefitList';
import { getPaywallHeading } from './paywallHeadings';
import { PurchasePanel } from './PurchasePanel';
import { PurchaseSuccess } from './PurchaseSuccess';
import type { PaywallReason } from './usePaywall';

const ARTWORK_IMAGES = { left: leftImage, front: frontImage, right: rightImage };

// In points. The artwork takes the height that the text and the purchase panel leave.
const HEIGHT_WITHOUT_ARTWORK = 540;
const MIN_ARTWORK_HEIGHT = 96;
const MAX_ARTWORK_HEIGHT = 200;

interface PaywallScreenProps {
  reason?: PaywallReason;
  projectId?: string;
}

export function PaywallScreen({ reason, projectId = '' }: PaywallScreenProps): ReactElement {
  const isPro = useAppState(selectIsPro);
  const project = useProject(projectId);
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  if (isPro) return <PurchaseSuccess />;

  // With large text, a pinned panel would leave no room for the benefits.
  const isPanelPinned = fontScale <= maxFontScales.compact;
  const safeHeight = height - insets.top - insets.bottom;
  const artworkHeight = Math.min(safeHeight - HEIGHT_WITHOUT_ARTWORK, MAX_ARTWORK_HEIGHT);
  const artwork =
    artworkHeight >= MIN_ARTWORK_HEIGHT ? (
      <FanArtwork height={artworkHeight} images={ARTWORK_IMAGES} />
    ) : undefined;

  return (
    <Screen>
      <IconButton icon={X} label="Close" onPress={navigateBack} className="mr-2 self-end" />
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
        <View className="grow justify-center gap-6 px-gutter pb-4">
          <Message artwork={artwork} {...getPaywallHeading(reason, project)} />
          <View className="px-1.5">
            <BenefitList />
          </View>
        </View>
        {!isPanelPinned && <PurchasePanel />}
      </ScrollView>
      {isPanelPinned && <PurchasePanel />}
    </Screen>
  );
}
