import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { radii, sizes } from '@/theme/dimensions';
import { typeScale } from '@/theme/typography';

const resolveConflicts = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(radii), spacing: Object.keys(sizes) },
    classGroups: { 'font-size': [{ text: Object.keys(typeScale) }] },
  },
});

/** Joins conditional class names. Of two classes that set the same property, the later one applies. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return resolveConflicts(clsx(classNames));
}
