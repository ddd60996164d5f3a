/** In points. Each key is a Tailwind class: `rounded-card`. */
export const radii = { thumbnail: 10, control: 14, card: 18, sheet: 24 } as const;

/** In points. Each key is a Tailwind spacing value: `px-gutter`, `min-h-touch`. */
export const sizes = { gutter: 20, touch: 44, button: 50, row: 56 } as const;

export const VIDEO_ASPECT_RATIO = 9 / 16;
