import { invariant } from 'es-toolkit';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { STYLES_BY_TONE, type Tone } from './tones';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 40;

interface Toast {
  message: string;
  tone: Tone;
}

/** `tone` defaults to `success`. A new toast replaces the current one. */
type ShowToast = (message: string, tone?: Tone) => void;

const ToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ShowToastContext);
  invariant(showToast, 'useToast requires a ToastProvider ancestor');
  return showToast;
}

/** Holds the current toast above the navigator, so that it outlives the screen that showed it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const showToast = useCallback<ShowToast>((message, tone = 'success') => setToast({ message, tone }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

/** Draws the current toast below the header, where it covers no navigation and the keyboard cannot hide it. */
export function ToastOutlet(): ReactElement {
  const toast = use(ToastContext);
  const { top } = useSafeAreaInsets();
  return (
    <View className="absolute inset-x-0 px-gutter pt-row" style={{ top, pointerEvents: 'none' }}>
      {toast && (
        <Animated.View entering={FadeInUp} exiting={FadeOut}>
          <ToastContent {...toast} />
        </Animated.View>
      )}
    </View>
  );
}

function ToastContent({ message, tone }: Toast): ReactElement {
  const { color, icon: Icon } = STYLES_BY_TONE[tone];
  return (
    <View
      accessible
      role="alert"
      className="min-h-touch max-w-full flex-row items-center gap-2 self-center rounded-sheet bg-foreground py-2 pl-2.5 pr-4"
      style={{ boxShadow: '0 6px 24px rgba(0, 0, 0, 0.6)' }}
    >
      <View className="rounded-full bg-background p-1">
        <Icon size={18} color={color} />
      </View>
      <AppText variant="captionStrong" className="shrink text-background">
        {message}
      </AppText>
    </View>
  );
}
