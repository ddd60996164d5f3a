import { registerDevMenuItems } from 'expo-dev-client';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { deviceServices } from '@/device/deviceServices';

import { createFakeEntitlement } from './fakeEntitlement';

const entitlementService = createFakeEntitlement(deviceServices.generators);
const services = { ...deviceServices, entitlementService };

void registerDevMenuItems([
  { name: 'Store: subscribed', callback: () => entitlementService.setIsPro(true) },
  { name: 'Store: not subscribed', callback: () => entitlementService.setIsPro(false) },
  ...(['cancelled', 'pending', 'refused', 'unreachable'] as const).map((result) => ({
    name: `Store: next result ${result}`,
    callback: () => entitlementService.setNextResult(result),
  })),
]);

/** The app in a development build: the device services with the fake store. */
export default function PhoneApp(): ReactElement {
  return <App services={services} />;
}
