import type { LucideIcon } from 'lucide-react-native';
import { use, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { OverlayHeadingRefContext } from './overlay/overlayContexts';
import { STYLES_BY_TONE, type Tone } from './tones';
import { useIsNarrowWindow } from './useIsNarrowWindow';

export interface MessageProps {
  title: string;
  body: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown instead of `icon`, above a larger title. */
  artwork?: ReactElement;
}

/** A centred icon, title and explanation, for a sheet or a dialog. `MessageView` fills a screen with one. */
export function Message({ title, body, icon, tone = 'info', artwork }: MessageProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  const headingRef = use(OverlayHeadingRefContext);
  return (
    <View className="items-center gap-4">
      {artwork ?? (icon && <IconTile icon={icon} color={STYLES_BY_TONE[tone].color} />)}
      <View ref={headingRef} accessible={headingRef !== null} className="gap-2 self-stretch">
        <AppText
          variant={artwork && !isNarrowWindow ? 'display' : 'title'}
          role="heading"
          className="text-center"
        >
          {title}
        </AppText>
        <AppText className="w-full max-w-xs self-center text-center text-secondary">{body}</AppText>
      </View>
    </View>
  );
}
