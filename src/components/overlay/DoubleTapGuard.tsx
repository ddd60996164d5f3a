import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

/** Android's double-tap timeout, which is also about the duration of a transition. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Consumes the touches on its parent for a moment after it mounts. The second tap of a double tap would otherwise
 * press the control that has replaced the first one, such as "Export all" at the position of "Generate 5".
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isActive) return null;
  return (
    <View testID="double-tap-guard" onStartShouldSetResponder={() => true} className="absolute inset-0" />
  );
}
