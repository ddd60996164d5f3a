import type { ReactElement } from 'react';

import { activityLog, type Activity } from '../devSettings';
import { getProfileUrl } from '../serverClient';
import { useStoredValue } from '../useStoredValue';

const MAX_VISIBLE_COUNT = 20;

const LABELS: Record<Activity['kind'], string> = {
  saved: 'Saved',
  shared: 'Shared',
  'system-settings': 'Opened the system settings',
  'subscription-management': 'Opened the subscription page',
};

export function ActivityList(): ReactElement {
  const latestActivities = useStoredValue(activityLog).slice(-MAX_VISIBLE_COUNT).reverse();
  if (latestActivities.length === 0) return <p>Saved and shared files appear here.</p>;

  return (
    <ul>
      {latestActivities.map(({ kind, fileName }, index) => (
        <li key={index}>
          {LABELS[kind]}{' '}
          {fileName && (
            <a
              href={getProfileUrl(`${kind === 'saved' ? 'photo-library' : 'shared-files'}/${fileName}`)}
              target="_blank"
            >
              {fileName}
            </a>
          )}
        </li>
      ))}
    </ul>
  );
}
