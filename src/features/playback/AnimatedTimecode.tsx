import type { ReactElement } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { createAnimatedComponent, useAnimatedProps, type DerivedValue } from 'react-native-reanimated';

import { formatTimecode } from '@/features/common/formatting';
import { colors } from '@/theme/colors';
import { fontFamilies, maxFontScales, typeScale } from '@/theme/typography';

const AnimatedTextInput = createAnimatedComponent(TextInput);

interface AnimatedTimecodeProps {
  timeMs: DerivedValue<number>;
  maxTimeMs: number;
  variant: 'playhead' | 'bound';
}

/**
 * A time that changes on the UI thread, which can set the text of a `TextInput` but not of a `Text`.
 * Screen readers get the value from the control that changes it.
 */
export function AnimatedTimecode({ timeMs, maxTimeMs, variant }: AnimatedTimecodeProps): ReactElement {
  const animatedProps = useAnimatedProps(() => {
    const text = formatTimecode(Math.min(timeMs.get(), maxTimeMs));
    return { text, defaultValue: text };
  });

  return (
    <View aria-hidden style={styles.container}>
      <Text
        maxFontSizeMultiplier={maxFontScales.compact}
        style={[styles.text, styles[variant], styles.spacer]}
      >
        {formatTimecode(maxTimeMs)}
      </Text>
      <AnimatedTextInput
        readOnly
        tabIndex={-1}
        maxFontSizeMultiplier={maxFontScales.compact}
        animatedProps={animatedProps}
        style={[styles.text, styles[variant], styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  text: { fontSize: typeScale.caption.fontSize, fontVariant: ['tabular-nums'], includeFontPadding: false },
  playhead: { fontFamily: fontFamilies.mono, fontSize: typeScale.body.fontSize, color: colors.playhead },
  bound: { fontFamily: fontFamilies['inter-semibold'], color: colors.foreground },
  // Reserves the size of the longest value, plus the room that an input keeps for its caret.
  spacer: { opacity: 0, paddingRight: 2 },
  input: { position: 'absolute', width: '100%', height: '100%', padding: 0 },
});
