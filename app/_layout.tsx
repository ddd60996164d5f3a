export { RootLayout as default } from '@/features/launch/RootLayout';
export { UnexpectedErrorScreen as ErrorBoundary } from '@/features/launch/UnexpectedErrorScreen';

/** A route opened from a link has the tabs below it. */
export const unstable_settings = { anchor: '(tabs)' };
