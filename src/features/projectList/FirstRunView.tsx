import { clamp } from 'es-toolkit';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Hint } from '@/components/Hint';
import { MessageView } from '@/components/MessageView';
import { FanArtwork } from '@/features/common/FanArtwork';
import { getPartColor } from '@/theme/colors';

import frontImage from '../../../assets/artwork/body-3.jpg';
import rightImage from '../../../assets/artwork/close-1.jpg';
import leftImage from '../../../assets/artwork/hook-1.jpg';

const ARTWORK_IMAGES = { left: leftImage, front: frontImage, right: rightImage };

// In points. The artwork takes the height that the bars, the text and the button leave.
const HEIGHT_WITHOUT_ARTWORK = 440;
const MIN_ARTWORK_HEIGHT = 96;
const MAX_ARTWORK_HEIGHT = 224;

export function FirstRunView(): ReactElement {
  const { height } = useWindowDimensions();
  const artworkHeight = clamp(height - HEIGHT_WITHOUT_ARTWORK, MIN_ARTWORK_HEIGHT, MAX_ARTWORK_HEIGHT);
  const artwork = (
    <View className="items-center" style={{ gap: artworkHeight / 9 }}>
      <FanArtwork height={artworkHeight} images={ARTWORK_IMAGES} />
      <AppText variant="captionStrong" className="text-center text-secondary">
        <Text style={{ color: getPartColor(0) }}>5 hooks</Text>
        {'  ×  '}
        <Text style={{ color: getPartColor(1) }}>5 bodies</Text>
        {'  ×  '}
        <Text style={{ color: getPartColor(2) }}>5 closes</Text>
      </AppText>
    </View>
  );

  return (
    <MessageView
      artwork={artwork}
      title="Create your first project"
      body="Record a few takes of each part. Fifteen takes make 125 different videos."
    >
      <Button label="New project" icon={Plus} onPress={() => router.navigate('/new-project')} />
      <Hint icon={ShieldCheck} message="Your clips never leave this phone" className="mt-2 justify-center" />
    </MessageView>
  );
}
