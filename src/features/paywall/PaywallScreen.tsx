import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Message } from '@/components/Message';
import { Screen } from '@/components/Screen';
import { Scrim } from '@/components/Scrim';
import { FanArtwork } from '@/features/common/FanArtwork';
import { Logo } from '@/features/common/Logo';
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

// In points. The artwork takes the height of the scroll view that the heading and the benefits leave.
const HEIGHT_WITHOUT_ARTWORK = 305;
const MIN_ARTWORK_HEIGHT = 96;
const MAX_ARTWORK_HEIGHT = 200;

interface PaywallScreenProps {
  reason?: PaywallReason;
  projectId?: string;
}

export function PaywallScreen({ reason, projectId = '' }: PaywallScreenProps): ReactElement {
  const isPro = useAppState(selectIsPro);
  const project = useProject(projectId);
  const [viewportHeight, setViewportHeight] = useState(0);
  const { fontScale } = useWindowDimensions();
  if (isPro) return <PurchaseSuccess />;

  // With large text, a pinned panel would leave no room for the benefits.
  const isPanelPinned = fontScale <= maxFontScales.compact;
  const artworkHeight = Math.min(viewportHeight - HEIGHT_WITHOUT_ARTWORK, MAX_ARTWORK_HEIGHT);
  const artwork =
    artworkHeight >= MIN_ARTWORK_HEIGHT ? (
      <FanArtwork height={artworkHeight} images={ARTWORK_IMAGES} />
    ) : undefined;

  return (
    <Screen>
      <View className="flex-row items-center justify-between pl-gutter pr-2">
        <Logo size={24} />
        <IconButton icon={X} label="Close" onPress={navigateBack} />
      </View>
      <View className="flex-1" onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}>
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
          <View className="grow justify-center gap-6 px-gutter pb-4">
            <Message artwork={artwork} {...getPaywallHeading(reason, project)} />
            <View className="px-1.5">
              <BenefitList />
            </View>
          </View>
          {!isPanelPinned && <PurchasePanel />}
        </ScrollView>
        <Scrim edge="bottom" height={20} opacity={1} />
      </View>
      {isPanelPinned && <PurchasePanel />}
    </Screen>
  );
}
