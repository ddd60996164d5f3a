import { router } from 'expo-router';
import Equal from 'lucide-react-native/icons/equal';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Hint } from '@/components/Hint';
import { useToast } from '@/components/Toast';
import type { Part } from '@/domain/model';
import type { LeadingTake } from '@/domain/takeResults';
import { getTakeCode } from '@/domain/takes';
import { formatCompactNumber, formatCount } from '@/features/common/formatting';
import { TakeTile } from '@/features/common/TakeTile';
import { useRuntime } from '@/features/runtime/useRuntime';
import { pinOnlyTake } from '@/workflows/takes';

interface LeadingTakeCardProps {
  result: LeadingTake;
  part: Part;
  metricName: string;
}

function VerdictHint({ verdict, part }: { verdict: LeadingTake['verdict']; part: Part }): ReactElement {
  switch (verdict) {
    case 'best':
      return <Hint tone="success" icon={Trophy} message={`Best ${part.name.toLowerCase()} so far`} />;
    case 'tied':
      return <Hint icon={Equal} message="Tied for first" />;
    case 'preliminary':
      return <Hint tone="warning" icon={Hourglass} message="Too few to tell yet" />;
  }
}

export function LeadingTakeCard({ result, part, metricName }: LeadingTakeCardProps): ReactElement {
  const runtime = useRuntime();
  const showToast = useToast();
  const takeCode = getTakeCode(part, result.take);

  function pinTakeAndOpenProject(): void {
    pinOnlyTake(runtime, part.projectId, result.take.id);
    showToast(`New batches use only ${takeCode}. Pick a batch size.`);
    router.dismissTo({ pathname: '/project/[projectId]', params: { projectId: part.projectId } });
  }

  return (
    <Card className="mb-1 flex-row items-center gap-4">
      <TakeTile take={result.take} part={part} className="w-[72px]" />
      <View className="flex-1">
        <View accessible>
          <VerdictHint verdict={result.verdict} part={part} />
          <AppText variant="display">{formatCompactNumber(result.median)}</AppText>
          <AppText variant="caption">
            median {metricName} · {formatCount(result.videoCount, 'video')}
          </AppText>
        </View>
        <Button
          label={`Make more with ${takeCode}`}
          size="small"
          onPress={pinTakeAndOpenProject}
          className="mt-3 px-2"
        />
      </View>
    </Card>
  );
}
