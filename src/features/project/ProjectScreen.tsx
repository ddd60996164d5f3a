import { router, useFocusEffect } from 'expo-router';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import type { Project } from '@/domain/model';
import { useFrozenValueDuringExport } from '@/features/common/useFrozenValue';
import { navigateBack } from '@/features/navigation/navigateBack';
import { useRuntime } from '@/features/runtime/useRuntime';
import { checkTakeFiles } from '@/workflows/takeFiles';

import { getCombinationCounts } from './combinationCounts';
import { GenerateBar } from './generate/GenerateBar';
import { AddPartButton } from './parts/AddPartButton';
import { PartList } from './parts/PartList';
import { SummaryCard } from './summary/SummaryCard';

export function ProjectScreen({ project: latestProject }: { project: Project }): ReactElement {
  const project = useFrozenValueDuringExport(latestProject);
  const runtime = useRuntime();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const counts = useMemo(() => getCombinationCounts(project), [project]);
  const projectId = project.id;

  useFocusEffect(useCallback(() => void checkTakeFiles(runtime, projectId), [runtime, projectId]));

  const headerActions = (
    <>
      <IconButton
        icon={RotateCcwClock}
        label="History"
        onPress={() => router.navigate(`/project/${projectId}/history`)}
      />
      <IconButton
        icon={Settings}
        label="Export settings"
        onPress={() => router.navigate(`/project/${projectId}/export-settings`)}
      />
    </>
  );
  return (
    <Screen>
      <NavigationHeader title={project.name} onBack={navigateBack} actions={headerActions} />
      <Animated.ScrollView ref={scrollViewRef}>
        <SummaryCard project={project} counts={counts} />
        <PartList project={project} scrollViewRef={scrollViewRef} />
        <View className="gap-3 px-gutter py-2.5">
          <AddPartButton project={project} />
          {project.takes.length > 0 && (
            <AppText variant="caption" className="pb-1 text-center">
              Tap a take to trim it. Hold it for options.
            </AppText>
          )}
        </View>
      </Animated.ScrollView>
      <GenerateBar project={project} counts={counts} />
    </Screen>
  );
}
