import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <AppText variant="captionStrong" role="heading" className="text-secondary">
        {title}
      </AppText>
      {children}
    </View>
  );
}
