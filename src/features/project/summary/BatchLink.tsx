import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { getCombinationTakes } from '@/domain/combinations';
import type { Combination, Project } from '@/domain/model';
import { CardFan } from '@/features/common/CardFan';
import { formatCount } from '@/features/common/formatting';
import { TakeThumbnail } from '@/features/common/TakeThumbnail';

import { LinkRow } from './LinkRow';

export function BatchLink({
  project,
  candidates,
}: {
  project: Project;
  candidates: readonly Combination[];
}): ReactElement {
  const [front, left, right] = candidates
    .slice(0, 3)
    .map((candidate) => (
      <TakeThumbnail
        key={candidate.id}
        take={getCombinationTakes(project, candidate)[0]}
        className="w-full rounded-none"
      />
    ));
  return (
    <LinkRow
      label="Review batch"
      title={`${formatCount(candidates.length, 'video')} ready to review`}
      leading={<CardFan cardWidth={20} spread={0.36} left={left} front={front} right={right} />}
      onPress={() => router.navigate(`/project/${project.id}/review`)}
    >
      <AppText variant="caption">Kept until your next batch</AppText>
    </LinkRow>
  );
}
