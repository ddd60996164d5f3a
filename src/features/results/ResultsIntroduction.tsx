import ChartColumn from 'lucide-react-native/icons/chart-column';
import Send from 'lucide-react-native/icons/send';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FeatureRow } from '@/components/FeatureRow';
import { Message } from '@/components/Message';
import { getPartColor } from '@/theme/colors';

const STEPS = [
  { icon: Send, title: 'Post your videos', description: 'Each file name has the code of its takes.' },
  {
    icon: ChartColumn,
    title: 'Add views and sales',
    description: 'Tap a video in History and type them in.',
  },
  { icon: Trophy, title: 'See what wins', description: 'Then make more with your best takes.' },
];

export function ResultsIntroduction({ onShowVideos }: { onShowVideos: () => void }): ReactElement {
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow justify-center gap-5 px-gutter py-4"
      >
        <Message
          title="Find out which takes work"
          body="Takemix ranks your hooks and every other part by how their videos did."
        />
        <Card className="gap-4">
          {STEPS.map((step, index) => (
            <FeatureRow key={step.title} {...step} iconColor={getPartColor(index)} />
          ))}
        </Card>
      </ScrollView>
      <ActionBar>
        <Button label="Add results to a video" onPress={onShowVideos} />
      </ActionBar>
    </>
  );
}
