/** React Native selects a custom font's weight by family. Each key is a Tailwind class: `font-inter-bold`. */
export const fontFamilies = {
  inter: 'Inter_400Regular',
  'inter-medium': 'Inter_500Medium',
  'inter-semibold': 'Inter_600SemiBold',
  'inter-bold': 'Inter_700Bold',
  mono: 'JetBrainsMono_700Bold',
} as const;

/** In points. Each key is a Tailwind class: `text-caption`. */
export const typeScale = {
  display: { fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  title: { fontSize: 19, lineHeight: 24, letterSpacing: -0.3 },
  headline: { fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  body: { fontSize: 15, lineHeight: 21, letterSpacing: 0 },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  micro: { fontSize: 11, lineHeight: 14, letterSpacing: 0 },
} as const;

/** Upper bounds for the system text size. `compact` applies inside tiles, badges and bars of fixed size. */
export const maxFontScales = { default: 2, compact: 1.25 } as const;
