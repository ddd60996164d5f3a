import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { MessageView } from '@/components/MessageView';
import { Screen } from '@/components/Screen';

export function NotFoundScreen({ title, body }: { title: string; body: string }): ReactElement {
  return (
    <Screen>
      <MessageView icon={SearchX} tone="neutral" title={title} body={body}>
        <Button label="Go to Projects" onPress={() => router.dismissTo('/')} />
      </MessageView>
    </Screen>
  );
}
