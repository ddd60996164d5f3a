import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pin from 'lucide-react-native/icons/pin';
import Shapes from 'lucide-react-native/icons/shapes';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Hint } from '@/components/Hint';
import { IconTile } from '@/components/IconTile';
import { mergeClassNames } from '@/components/mergeClassNames';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { SAMPLING_MODES, type Project, type SamplingMode } from '@/domain/model';
import { useRuntime } from '@/features/runtime/useRuntime';
import { colors } from '@/theme/colors';
import { setSamplingMode } from '@/workflows/projects';

const TITLE = 'How takes are mixed';

const OPTIONS_BY_MODE: Record<SamplingMode, { label: string; description: string; icon: LucideIcon }> = {
  uniform: {
    label: 'Random',
    description: 'Every new combination has the same chance.',
    icon: Shuffle,
  },
  balanced: {
    label: 'Most varied',
    description: 'Uses your takes evenly, so videos look as different as possible.',
    icon: Shapes,
  },
};

/** The heading of the Generate bar, which shows the sampling mode and opens a sheet to change it. */
export function SamplingPicker({ project }: { project: Project }): ReactElement {
  const runtime = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  const { label, icon: Icon } = OPTIONS_BY_MODE[project.samplingMode];

  function selectMode(mode: SamplingMode): void {
    setSamplingMode(runtime, project.id, mode);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`${TITLE}: ${label}`}
        onPress={() => setIsOpen(true)}
        className="min-h-touch flex-row items-center gap-1"
      >
        <Icon size={16} color={colors.accent} />
        <AppText variant="captionStrong" isCompact className="px-0.5">
          Generate
        </AppText>
        <AppText variant="caption" isCompact className="-mr-0.5 text-accent">
          {label}
        </AppText>
        <ChevronDown size={14} color={colors.accent} />
      </Touchable>
      {isOpen && (
        <Sheet title={TITLE} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={TITLE} className="gap-2">
            {SAMPLING_MODES.map((mode) => (
              <ModeOption
                key={mode}
                mode={mode}
                isSelected={mode === project.samplingMode}
                onSelect={selectMode}
              />
            ))}
          </View>
          <View className="gap-2">
            <Hint message="Neither repeats a video you’ve exported." />
            <Hint
              icon={Pin}
              message="To test hooks, hold a take in each other part and choose “Use only this take”."
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

interface ModeOptionProps {
  mode: SamplingMode;
  isSelected: boolean;
  onSelect: (mode: SamplingMode) => void;
}

function ModeOption({ mode, isSelected, onSelect }: ModeOptionProps): ReactElement {
  const { label, description, icon } = OPTIONS_BY_MODE[mode];
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={() => onSelect(mode)}
      className={mergeClassNames(
        'flex-row items-center gap-3 rounded-card border p-3.5',
        isSelected ? 'border-accent bg-accent/10' : 'border-raised bg-raised',
      )}
    >
      <IconTile icon={icon} color={isSelected ? colors.accent : colors.secondary} size={42} />
      <View className="flex-1 gap-0.5">
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="caption">{description}</AppText>
      </View>
      {isSelected ? (
        <CircleCheck size={22} color={colors.accent} />
      ) : (
        <Circle size={22} color={colors.muted} />
      )}
    </Touchable>
  );
}
