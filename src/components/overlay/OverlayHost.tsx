import { useIsFocused } from 'expo-router';
import { useEffect, useReducer, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { ToastOutlet } from '../Toast';
import { OverlayDispatchContext } from './overlayContexts';
import { OverlayLayer } from './OverlayLayer';
import { reduceOverlays } from './overlayReducer';

/**
 * Draws the sheets, dialogs and toast of one route above its content. They are plain views, not React Native
 * `Modal`s, because iOS refuses to present a modal, picker or share sheet while another modal is dismissing.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [entries, dispatch] = useReducer(reduceOverlays, []);
  const isFocused = useIsFocused();
  const topmostEntry = entries.findLast((entry) => entry.isOpen);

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
        <View aria-hidden={topmostEntry !== undefined} collapsable={false} className="flex-1">
          {children}
        </View>
        {entries.map((entry) => (
          <OverlayLayer key={entry.id} entry={entry} isTopmost={entry === topmostEntry} />
        ))}
        {isFocused && <ToastOutlet />}
      </View>
    </OverlayDispatchContext>
  );
}
