import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

export type OfferState =
  { status: 'loading' | 'unreachable' } | { status: 'available'; localizedPrice: string };

export function useOffer(): { offer: OfferState; reloadOffer: () => void } {
  const { entitlementService, logError } = useServices();
  const [offer, setOffer] = useState<OfferState>({ status: 'loading' });

  useEffect(() => {
    if (offer.status !== 'loading') return;
    entitlementService.getOffer().then(
      ({ localizedPrice }) => setOffer({ status: 'available', localizedPrice }),
      (error: unknown) => {
        logError('Requesting the subscription offer failed', error);
        setOffer({ status: 'unreachable' });
      },
    );
  }, [entitlementService, logError, offer.status]);

  return { offer, reloadOffer: () => setOffer({ status: 'loading' }) };
}
