import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { MessageView } from '@/components/MessageView';
import { Screen } from '@/components/Screen';
import { navigateBack } from '@/features/navigation/navigateBack';

export function UnavailableVideoScreen({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <Screen>
      <MessageView icon={VideoOff} tone="neutral" title={title} body={body}>
        <Button label="Go back" onPress={navigateBack} />
      </MessageView>
    </Screen>
  );
}
