import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionBar } from '@/components/ActionBar';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { mergeClassNames } from '@/components/mergeClassNames';
import { Notice } from '@/components/Notice';
import { Touchable } from '@/components/Touchable';
import { useRuntime } from '@/features/runtime/useRuntime';
import { purchasePro, restorePurchases } from '@/workflows/entitlement';

import {
  PURCHASE_MESSAGES,
  RESTORE_MESSAGES,
  STORE_UNREACHABLE_MESSAGE,
  type BillingMessage,
} from './billingMessages';
import { OfferCard } from './OfferCard';
import { useOffer } from './useOffer';

const PURCHASE_REQUEST = {
  sendRequest: purchasePro,
  messages: PURCHASE_MESSAGES,
  label: 'Waiting for the store…',
};
const RESTORE_REQUEST = { sendRequest: restorePurchases, messages: RESTORE_MESSAGES, label: 'Restoring…' };

type BillingRequest = typeof PURCHASE_REQUEST;

interface FooterLinkProps {
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

function FooterLink({ label, isDisabled = false, onPress }: FooterLinkProps): ReactElement {
  return (
    <Touchable disabled={isDisabled} onPress={onPress} className="min-h-touch justify-center px-3.5">
      <AppText variant="caption" className={mergeClassNames('font-inter-medium', isDisabled && 'text-muted')}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function PurchasePanel(): ReactElement {
  const runtime = useRuntime();
  const { offer, reloadOffer } = useOffer();
  const [activeRequest, setActiveRequest] = useState<BillingRequest | null>(null);
  const [resultMessage, setResultMessage] = useState<BillingMessage | null>(null);
  const isOfferUnreachable = offer.status === 'unreachable';
  const message = resultMessage ?? (isOfferUnreachable ? STORE_UNREACHABLE_MESSAGE : null);

  async function runRequest(request: BillingRequest): Promise<void> {
    setResultMessage(null);
    setActiveRequest(request);
    const result = await request.sendRequest(runtime);
    setResultMessage(request.messages[result]);
    setActiveRequest(null);
  }

  function retryOffer(): void {
    setResultMessage(null);
    reloadOffer();
  }

  return (
    <ActionBar className="gap-2.5 border-t-0">
      {message && <Notice {...message} isAnnounced />}
      {!isOfferUnreachable && <OfferCard offer={offer} />}
      {isOfferUnreachable && !activeRequest ? (
        <Button label="Try again" onPress={retryOffer} />
      ) : (
        <Button
          label={activeRequest?.label ?? 'Subscribe'}
          isLoading={activeRequest !== null}
          isDisabled={offer.status === 'loading'}
          onPress={() => void runRequest(PURCHASE_REQUEST)}
        />
      )}
      <View className="-my-2 flex-row flex-wrap justify-center">
        <FooterLink
          label="Restore"
          isDisabled={activeRequest !== null}
          onPress={() => void runRequest(RESTORE_REQUEST)}
        />
        <FooterLink label="Terms" onPress={() => router.navigate('/legal/terms')} />
        <FooterLink label="Privacy" onPress={() => router.navigate('/legal/privacy')} />
      </View>
    </ActionBar>
  );
}
