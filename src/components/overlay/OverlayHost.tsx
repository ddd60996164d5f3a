import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useReducer, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { ToastOutlet } from '../Toast';
import { DoubleTapGuard } from './DoubleTapGuard';
import { OverlayDispatchContext } from './overlayContexts';
import { OverlayLayer } from './OverlayLayer';
import { reduceOverlays } from './overlayReducer';

interface OverlayHostProps {
  /** Whether the route has iOS's back swipe, which is then disabled while an overlay is open. */
  hasBackSwipe?: boolean;
  children: ReactNode;
}

/**
 * Draws the sheets, dialogs and toast of one route above its content. They are plain views, not React Native
 * `Modal`s, because iOS refuses to present a modal, picker or share sheet while another modal is dismissing.
 */
export function OverlayHost({ hasBackSwipe = false, children }: OverlayHostProps): ReactElement {
  const [entries, dispatch] = useReducer(reduceOverlays, []);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const topmostEntry = entries.findLast((entry) => entry.isOpen);
  const hasOpenOverlay = topmostEntry !== undefined;

  useEffect(() => {
    if (!hasBackSwipe || !hasOpenOverlay) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, hasBackSwipe, hasOpenOverlay]);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused || !topmostEntry) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      topmostEntry.onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, topmostEntry]);

  return (
    <OverlayDispatchContext value={dispatch}>
      <View className="flex-1">
        <View aria-hidden={hasOpenOverlay} collapsable={false} className="flex-1">
          {children}
        </View>
        {entries.map((entry) => (
          <OverlayLayer key={entry.id} entry={entry} isTopmost={entry === topmostEntry} />
        ))}
        {/* Mounts again when the route gains focus, and when an overlay opens or closes. */}
        {isFocused && <DoubleTapGuard key={topmostEntry?.id} />}
        {isFocused && <ToastOutlet />}
      </View>
    </OverlayDispatchContext>
  );
}
