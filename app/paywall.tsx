import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PaywallScreen } from '@/features/paywall/PaywallScreen';
import type { PaywallReason } from '@/features/paywall/usePaywall';

export default function PaywallRoute(): ReactElement {
  const { reason, projectId } = useLocalSearchParams<{ reason?: PaywallReason; projectId?: string }>();
  return <PaywallScreen reason={reason} projectId={projectId} />;
}
