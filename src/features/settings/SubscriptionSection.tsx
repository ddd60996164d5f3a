import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowSection } from '@/components/RowSection';
import { useToast } from '@/components/Toast';
import {
  RESTORE_MESSAGES,
  STORE_UNREACHABLE_MESSAGE,
  type BillingMessage,
} from '@/features/paywall/billingMessages';
import { useRuntime } from '@/features/runtime/useRuntime';
import { refreshEntitlement, restorePurchases } from '@/workflows/entitlement';

export function SubscriptionSection(): ReactElement {
  const runtime = useRuntime();
  const showToast = useToast();
  const [isRestoring, setIsRestoring] = useState(false);

  function showBillingMessage({ title, message, tone }: BillingMessage): void {
    showToast(`${title}. ${message}`, tone);
  }

  async function restoreSubscription(): Promise<void> {
    setIsRestoring(true);
    const result = await restorePurchases(runtime);
    setIsRestoring(false);
    showBillingMessage(RESTORE_MESSAGES[result]);
  }

  async function manageSubscription(): Promise<void> {
    try {
      await runtime.services.entitlementService.openManagement();
      // iOS shows the page as a sheet inside the app, so no return to the foreground refreshes the status.
      await refreshEntitlement(runtime);
    } catch (error) {
      runtime.services.logError('Opening the subscription management page failed', error);
      showBillingMessage(STORE_UNREACHABLE_MESSAGE);
    }
  }

  return (
    <RowSection title="Subscription">
      <ListRow
        label="Restore purchases"
        icon={RotateCcw}
        isLoading={isRestoring}
        onPress={() => void restoreSubscription()}
      />
      <ListRow
        label="Manage subscription"
        icon={CreditCard}
        hasChevron
        onPress={() => void manageSubscription()}
      />
    </RowSection>
  );
}
