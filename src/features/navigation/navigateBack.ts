import { router } from 'expo-router';

/** Leaves the current route. A route opened from a link may have no previous one, and leads to Projects. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
