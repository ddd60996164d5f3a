import { FlashList } from '@shopify/flash-list';
import { invariant } from 'es-toolkit';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { Hint } from '@/components/Hint';
import { MessageView } from '@/components/MessageView';
import { useBottomPadding } from '@/components/useBottomPadding';
import type { HistoryEntry } from '@/domain/exportHistory';
import type { Project } from '@/domain/model';
import {
  findLeadingTake,
  hasMetric,
  MIN_RELIABLE_VIDEO_COUNT,
  rankTakes,
  type ResultMetric,
} from '@/domain/takeResults';
import { getPartTakes } from '@/domain/takes';
import { sizes } from '@/theme/dimensions';

import { LeadingTakeCard } from './LeadingTakeCard';
import { METRIC_LABELS } from './metricLabels';
import { RankingSelector } from './RankingSelector';
import { ResultsIntroduction } from './ResultsIntroduction';
import { TakeResultRow } from './TakeResultRow';

const METHOD_TEXT = `Each figure is the median: the middle video of those with that take, so one viral hit can’t skew it. A take needs ${MIN_RELIABLE_VIDEO_COUNT} videos for a fair comparison.`;

interface ResultsViewProps {
  project: Project;
  history: readonly HistoryEntry[];
  onShowVideos: () => void;
}

export function ResultsView({ project, history, onShowVideos }: ResultsViewProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const hasViews = history.some((entry) => hasMetric(entry, 'viewCount'));
  const hasSales = history.some((entry) => hasMetric(entry, 'saleCount'));
  const [metric, setMetric] = useState<ResultMetric>(hasViews ? 'viewCount' : 'saleCount');
  const [part, setPart] = useState(project.parts[0]);
  invariant(part, `Project ${project.id} has no parts`);

  if (!hasViews && !hasSales) {
    return <ResultsIntroduction project={project} onShowVideos={onShowVideos} />;
  }

  const ranking = rankTakes(getPartTakes(project, part.id), history, metric);
  const leadingTake = findLeadingTake(ranking);
  const maxMedian = ranking[0]?.median ?? 0;
  const metricName = METRIC_LABELS[metric].toLowerCase();

  return (
    <>
      <RankingSelector
        parts={project.parts}
        selectedPart={part}
        metric={metric}
        onSelectPart={setPart}
        onSelectMetric={setMetric}
      />
      {leadingTake ? (
        <FlashList
          key={`${part.id}:${metric}`}
          data={ranking.filter(({ take }) => take !== leadingTake.take)}
          keyExtractor={({ take }) => take.id}
          contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom }}
          ListHeaderComponent={<LeadingTakeCard result={leadingTake} part={part} metricName={metricName} />}
          ItemSeparatorComponent={Divider}
          ListFooterComponent={<Hint message={METHOD_TEXT} className="pt-3" />}
          renderItem={({ item }) => <TakeResultRow result={item} part={part} maxMedian={maxMedian} />}
        />
      ) : (
        <MessageView
          icon={ChartColumn}
          tone="neutral"
          title={`No ${metricName} for ${part.name} yet`}
          body={`Open a posted video that has one of these takes and add its ${metricName}.`}
        >
          <Button label="Add results to a video" onPress={onShowVideos} />
        </MessageView>
      )}
    </>
  );
}
