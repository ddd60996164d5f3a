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
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import type { Project } from '@/domain/model';
import { ProjectArtwork } from '@/features/common/ProjectArtwork';
import { getPartColor } from '@/theme/colors';

const STEPS = [
  { icon: Send, title: 'Post your videos', description: 'Each file name has the code of its takes.' },
  {
    icon: ChartColumn,
    title: 'Add views and sales',
    description: 'Tap a video in the list and type them in.',
  },
  { icon: Trophy, title: 'See what wins', description: 'Then make more with your best takes.' },
];

interface ResultsIntroductionProps {
  project: Project;
  onShowVideos: () => void;
}

export function ResultsIntroduction({ project, onShowVideos }: ResultsIntroductionProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow justify-center gap-5 px-gutter py-4"
      >
        <Message
          artwork={isNarrowWindow ? undefined : <ProjectArtwork project={project} icon={Trophy} />}
          title="Find your best takes"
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
