import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { RowSection } from '@/components/RowSection';
import { Screen } from '@/components/Screen';

import { PlanCard } from './PlanCard';
import { StorageSection } from './StorageSection';
import { SubscriptionSection } from './SubscriptionSection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <ScrollView contentContainerClassName="gap-3.5 px-gutter pb-4 pt-3">
        <AppText variant="display" role="heading">
          Settings
        </AppText>
        <PlanCard />
        <SubscriptionSection />
        <StorageSection />
        <RowSection title="About">
          <ListRow
            label="Privacy"
            icon={ShieldCheck}
            hasChevron
            onPress={() => router.navigate('/legal/privacy')}
          />
          <ListRow
            label="Terms of use"
            icon={FileText}
            hasChevron
            onPress={() => router.navigate('/legal/terms')}
          />
          <ListRow
            label="Open-source licences"
            icon={ScrollText}
            hasChevron
            onPress={() => router.navigate('/legal/licences')}
          />
        </RowSection>
      </ScrollView>
    </Screen>
  );
}
