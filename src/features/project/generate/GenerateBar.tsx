import { router, useNavigation } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionBar } from '@/components/ActionBar';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { playImpactHaptic } from '@/components/haptics';
import { Hint } from '@/components/Hint';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import { getMaxBatchSize } from '@/domain/batches';
import { PRESET_BATCH_SIZES } from '@/domain/limits';
import type { Project } from '@/domain/model';
import { formatVideoSettings } from '@/features/common/formatting';
import { usePaywall } from '@/features/paywall/usePaywall';
import { useAppState } from '@/features/runtime/useAppState';
import { useRuntime } from '@/features/runtime/useRuntime';
import { selectIsPro } from '@/store/selectors';
import { generateBatch } from '@/workflows/batches';

import type { CombinationCounts } from '../combinationCounts';
import { BatchSizeSheet } from './BatchSizeSheet';
import { findGenerateHint } from './generateHint';
import { SamplingPicker } from './SamplingPicker';

export function GenerateBar({
  project,
  counts,
}: {
  project: Project;
  counts: CombinationCounts;
}): ReactElement {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const isPro = useAppState(selectIsPro);
  const missingTakeIds = useAppState((state) => state.missingTakeIds);
  const [isChoosingSize, setIsChoosingSize] = useState(false);
  const openPaywall = usePaywall(() => setIsChoosingSize(true));
  const hint = findGenerateHint(project, counts, missingTakeIds);
  const isDisabled = hint !== null;

  function generateAndReview(requestedCount: number): void {
    // The second press of a double tap would replace the batch that is already opening.
    if (!navigation.isFocused()) return;
    setIsChoosingSize(false);
    playImpactHaptic();
    generateBatch(runtime, project.id, requestedCount);
    router.navigate({
      pathname: '/project/[projectId]/review',
      params: { projectId: project.id, requestedCount },
    });
  }

  function chooseCustomSize(): void {
    if (isPro) setIsChoosingSize(true);
    else openPaywall('custom-batch', project.id);
  }

  return (
    <ActionBar className="gap-0 pt-0">
      <View className="min-h-touch flex-row items-center justify-between gap-2">
        {isDisabled ? (
          <Hint tone="warning" icon={Info} message={hint} className="flex-1 py-2.5" />
        ) : (
          <>
            <SamplingPicker project={project} />
            <SettingsSummary project={project} />
          </>
        )}
      </View>
      <View className="flex-row gap-2">
        {PRESET_BATCH_SIZES.map((batchSize) => (
          <Button
            key={batchSize}
            label={String(batchSize)}
            accessibilityLabel={`Generate ${batchSize}`}
            isDisabled={isDisabled}
            onPress={() => generateAndReview(batchSize)}
            className="flex-1 px-0"
          />
        ))}
        <Button
          label="Other"
          variant="secondary"
          icon={isPro ? undefined : Lock}
          isDisabled={isDisabled}
          onPress={chooseCustomSize}
          className="min-w-[82px] shrink"
        />
      </View>
      {isChoosingSize && (
        <BatchSizeSheet
          maxBatchSize={getMaxBatchSize(project)}
          onSubmit={generateAndReview}
          onClose={() => setIsChoosingSize(false)}
        />
      )}
    </ActionBar>
  );
}

function SettingsSummary({ project }: { project: Project }): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const summary = formatVideoSettings(project);
  return (
    <Touchable
      aria-label={summary}
      accessibilityHint="Opens export settings"
      onPress={() => router.navigate(`/project/${project.id}/export-settings`)}
      className="min-h-touch min-w-touch shrink justify-center"
    >
      <AppText variant="caption" isCompact numberOfLines={1} className="text-right">
        {isNarrow ? project.resolution : summary}
      </AppText>
    </Touchable>
  );
}
