import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/features/common/NotFoundScreen';

export default function UnknownRoute(): ReactElement {
  return <NotFoundScreen title="Screen not found" body="That link doesn’t lead anywhere." />;
}
