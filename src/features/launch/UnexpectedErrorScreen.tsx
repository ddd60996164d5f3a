import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { MessageView } from '@/components/MessageView';
import { Screen } from '@/components/Screen';
import { useServices } from '@/services/ServicesContext';

export function UnexpectedErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { logError } = useServices();
  useEffect(() => {
    logError('Rendering a route failed', error);
  }, [logError, error]);

  return (
    <Screen>
      <MessageView
        icon={TriangleAlert}
        tone="warning"
        title="Something went wrong"
        body="Takemix couldn’t show this screen. Your projects and clips are still on this phone."
      >
        <Button label="Try again" onPress={() => void retry()} />
      </MessageView>
    </Screen>
  );
}
