import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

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

interface AppTextProps extends TextProps {
  variant?: keyof typeof CLASS_NAMES_BY_VARIANT;
  /** Gives all digits one width, for numbers that change in place. */
  isTabular?: boolean;
  /** Limits font scaling, for text in a container that cannot grow. */
  isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  isTabular = false,
  isCompact = variant === 'display' || variant === 'micro',
  className,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      className={mergeClassNames('text-foreground', CLASS_NAMES_BY_VARIANT[variant], className)}
      style={[isTabular && TABULAR_STYLE, style]}
      maxFontSizeMultiplier={isCompact ? maxFontScales.compact : maxFontScales.default}
      {...textProps}
    />
  );
}
