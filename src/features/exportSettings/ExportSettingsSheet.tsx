import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Spinner } from '@/components/Spinner';
import { SwitchRow } from '@/components/SwitchRow';
import { CODECS, FRAME_RATES, RESOLUTIONS, type ExportSettings } from '@/domain/exportSettings';
import type { Project } from '@/domain/model';
import { navigateBack } from '@/features/navigation/navigateBack';
import { useRuntime } from '@/features/runtime/useRuntime';
import { colors } from '@/theme/colors';
import { updateExportSettings } from '@/workflows/projects';

import { OutputSummary } from './OutputSummary';
import { SettingSelector } from './SettingSelector';
import { useEncoderTrials } from './useEncoderTrials';

const TITLE = 'Export settings';

function SettingsHeading({ isChecking }: { isChecking: boolean }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <AppText variant="title" role="heading" isCompact className="grow">
        {TITLE}
      </AppText>
      {isChecking && (
        <>
          <Spinner label="Checking what this phone can encode" color={colors.secondary} />
          <AppText variant="caption" aria-hidden isCompact numberOfLines={1} className="shrink">
            Checking
          </AppText>
        </>
      )}
    </View>
  );
}

export function ExportSettingsSheet({ project }: { project: Project }): ReactElement {
  const runtime = useRuntime();
  const { trials, isChecking } = useEncoderTrials(project);

  function updateSettings(changes: Partial<ExportSettings>): void {
    updateExportSettings(runtime, project.id, changes);
  }

  const selectorProps = { selection: project, trials, onChange: updateSettings };
  return (
    <Sheet
      title={TITLE}
      header={<SettingsHeading isChecking={isChecking} />}
      onClose={navigateBack}
      footer={
        <>
          <OutputSummary project={project} />
          <Button label="Done" onPress={navigateBack} className="mt-1" />
        </>
      }
    >
      <SettingSelector
        {...selectorProps}
        title="Resolution"
        description="1080p suits TikTok, Reels and Shorts."
        field="resolution"
        values={RESOLUTIONS}
      />
      <SettingSelector
        {...selectorProps}
        title="Frame rate"
        description="Most phones record at 30 fps."
        field="fps"
        values={FRAME_RATES}
      />
      <SettingSelector
        {...selectorProps}
        title="Codec"
        description="H.264 plays everywhere. HEVC makes smaller files."
        field="codec"
        values={CODECS}
      />
      <View className="-mb-2 border-t border-border/60">
        <SwitchRow
          label="Match loudness"
          description="Evens out loud and quiet takes."
          value={project.matchLoudness}
          onChange={(matchLoudness) => updateSettings({ matchLoudness })}
        />
      </View>
    </Sheet>
  );
}
