import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { useBottomPadding } from '@/components/useBottomPadding';
import { navigateBack } from '@/features/navigation/navigateBack';

export function LegalLayout({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <Screen>
      <NavigationHeader title={title} onBack={navigateBack} />
      <ScrollView>
        <View className="gap-6 px-gutter pt-2" style={{ paddingBottom }}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
