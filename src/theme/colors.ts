/** Each key is also a Tailwind colour: `bg-surface`, `text-secondary`, `border-accent`. */
export const colors = {
  background: '#0A0C11',
  surface: '#161A22',
  raised: '#222835',
  border: '#2D3544',
  foreground: '#F4F6FB',
  secondary: '#A6B0C3',
  /** Below the AA contrast ratio for text: only for disabled controls and decoration. */
  muted: '#687286',
  accent: '#3CBCFA',
  onAccent: '#06202F',
  success: '#74DFB0',
  warning: '#FFAE5C',
  danger: '#FF8A97',
  /** Reserved for the playhead and its time. */
  playhead: '#FFD60A',
} as const;

/** One colour for each part that a project can have, indexed by `Part.colorIndex`. */
const PART_COLORS = [
  '#FF9A76',
  '#B9A2FF',
  '#5FE0C6',
  '#FF94CB',
  '#B7E465',
  '#7FB0FF',
  '#EFCB8A',
  '#EE96FA',
  '#6FDC82',
  '#8FE6FF',
  '#FFC9C9',
  '#D3D8FF',
] as const;

export function getPartColor(colorIndex: number): string {
  return PART_COLORS[colorIndex] ?? colors.secondary;
}

/** Converts `#RRGGBB` to `#RRGGBBAA`. `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

/** Returns the translucent fill behind text or an icon drawn in `hexColor`. */
export function getTintColor(hexColor: string): string {
  return applyOpacity(hexColor, 0.14);
}
