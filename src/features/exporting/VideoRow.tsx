import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { getCombinationTakes } from '@/domain/combinations';
import type { Combination, Project } from '@/domain/model';
import { CombinationCode } from '@/features/common/CombinationCode';
import { TakeThumbnail } from '@/features/common/TakeThumbnail';
import { colors } from '@/theme/colors';

const CONTENT_CLASS_NAME = 'flex-1 flex-row items-center gap-3';

interface VideoRowProps {
  project: Project;
  combination: Combination;
  /** Makes the row a button. Screen readers speak `hint` instead of `children`. */
  playAction?: { hint: string; onPress: () => void };
  /** Buttons for the trailing edge. */
  actions?: ReactNode;
  /** The status below the code. */
  children: ReactNode;
}

export function VideoRow({
  project,
  combination,
  playAction,
  actions,
  children,
}: VideoRowProps): ReactElement {
  const content = (
    <>
      <TakeThumbnail
        take={getCombinationTakes(project, combination)[0]}
        className="w-10 items-center justify-center rounded-lg"
      >
        {playAction && (
          <View className="rounded-full bg-background/60 p-1.5">
            <Play size={10} color={colors.foreground} fill={colors.foreground} />
          </View>
        )}
      </TakeThumbnail>
      <View className="flex-1 gap-0.5">
        <CombinationCode code={combination.code} parts={project.parts} />
        {children}
      </View>
    </>
  );

  return (
    <View className="mx-gutter flex-row items-center border-b border-border/60 py-1.5">
      {playAction ? (
        <Touchable
          aria-label={`Play ${combination.code}`}
          accessibilityHint={playAction.hint}
          onPress={playAction.onPress}
          className={CONTENT_CLASS_NAME}
        >
          {content}
        </Touchable>
      ) : (
        <View className={CONTENT_CLASS_NAME}>{content}</View>
      )}
      {actions}
    </View>
  );
}
