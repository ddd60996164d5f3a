import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';

interface RingCardProps {
  ring: ReactElement;
  title: string;
  /** The captions below the title. */
  children: ReactNode;
}

export function RingCard({ ring, title, children }: RingCardProps): ReactElement {
  return (
    <Card className="flex-row items-center gap-4">
      {ring}
      <View className="flex-1">
        <AppText variant="title" isCompact className="mb-1">
          {title}
        </AppText>
        {children}
      </View>
    </Card>
  );
}
