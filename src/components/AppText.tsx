import type { ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { maxFontScales } from '@/theme/typography';

import { mergeClassNames } from './mergeClassNames';

const CLASS_NAMES_BY_VARIANT = {
  display: 'font-inter-bold text-display',
  title: 'font-inter-bold text-title',
  headline: 'font-inter-semibold text-headline',
  body: 'font-inter text-body',
  bodyStrong: 'font-inter-semibold text-body',
  caption: 'font-inter text-caption text-secondary',
  captionStrong: 'font-inter-semibold text-caption',
  micro: 'font-inter-semibold text-micro',
  code: 'font-mono text-caption',
};

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };
const FONT_LINE_HEIGHT_STYLE: TextStyle = { lineHeight: undefined, includeFontPadding: false };

interface AppTextProps extends TextProps {
  variant?: keyof typeof CLASS_NAMES_BY_VARIANT;
  /** Gives all digits one width, for numbers that change in place. */
  isTabular?: boolean;
  /** Limits font scaling, for text in a container that cannot grow. The default for `display` and `micro`. */
  isCompact?: boolean;
}

/** Android applies `maxFontSizeMultiplier` to the font size, but not to the line height. */
function isLineHeightOverscaled(maxFontScale: number): boolean {
  return Platform.OS === 'android' && PixelRatio.getFontScale() > maxFontScale;
}

export function AppText({
  variant = 'body',
  isTabular = false,
  isCompact,
  className,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const isCompactByDefault = variant === 'display' || variant === 'micro';
  const maxFontScale = (isCompact ?? isCompactByDefault) ? maxFontScales.compact : maxFontScales.default;
  // `adjustsFontSizeToFit` cannot shrink a fixed line height, and reduces the font to 4 points when it overflows.
  const usesFontLineHeight = textProps.adjustsFontSizeToFit === true || isLineHeightOverscaled(maxFontScale);

  return (
    <Text
      className={mergeClassNames('text-foreground', CLASS_NAMES_BY_VARIANT[variant], className)}
      // NativeWind can append the classes to a style array, where memoization would keep the outdated ones.
      style={StyleSheet.flatten([
        isTabular && TABULAR_STYLE,
        usesFontLineHeight && FONT_LINE_HEIGHT_STYLE,
        style,
      ])}
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
    />
  );
}
