import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Returns the reference date for `formatRelativeDay`, renewed each time the app changes lifecycle state. */
export function useCurrentDate(): Date {
  const { appLifecycle, generators } = useServices();
  const [currentDate, setCurrentDate] = useState(generators.getCurrentTime);
  useEffect(
    () => appLifecycle.subscribe(() => setCurrentDate(generators.getCurrentTime())),
    [appLifecycle, generators],
  );
  return currentDate;
}
