import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Spinner } from '@/components/Spinner';

import type { OfferState } from './useOffer';

export function OfferCard({ offer }: { offer: OfferState }): ReactElement {
  return (
    <Card className="gap-0.5 border border-accent py-3">
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="headline">Takemix Pro</AppText>
        {offer.status === 'available' ? (
          <AppText variant="title">
            {offer.localizedPrice}
            <AppText variant="caption"> / month</AppText>
          </AppText>
        ) : (
          <Spinner label="Loading the price" />
        )}
      </View>
      <AppText variant="caption">Renews monthly until cancelled</AppText>
    </Card>
  );
}
