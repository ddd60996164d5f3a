import type { Tone } from '@/components/tones';
import type { BillingResult } from '@/workflows/entitlement';

export interface BillingMessage {
  title: string;
  message: string;
  tone: Tone;
}

export const STORE_UNREACHABLE_MESSAGE: BillingMessage = {
  title: 'Can’t reach the store',
  message: 'Check your connection and try again.',
  tone: 'warning',
};

export const PURCHASE_MESSAGES: Record<BillingResult, BillingMessage> = {
  subscribed: {
    title: 'You’re on Pro',
    message: 'Every project now has unlimited exports.',
    tone: 'success',
  },
  'not-subscribed': {
    title: 'The store hasn’t confirmed Pro',
    message: 'If you were charged, tap Restore.',
    tone: 'warning',
  },
  cancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.', tone: 'neutral' },
  pending: {
    title: 'Waiting for approval',
    message: 'Pro starts once the store confirms payment.',
    tone: 'info',
  },
  refused: {
    title: 'The store declined the purchase',
    message: 'Check your payment method and try again.',
    tone: 'danger',
  },
  unreachable: STORE_UNREACHABLE_MESSAGE,
};

export const RESTORE_MESSAGES: Record<BillingResult, BillingMessage> = {
  ...PURCHASE_MESSAGES,
  subscribed: { ...PURCHASE_MESSAGES.subscribed, title: 'Pro restored' },
  'not-subscribed': {
    title: 'Nothing to restore',
    message: 'This store account has no Pro subscription.',
    tone: 'neutral',
  },
  cancelled: { title: 'Restore cancelled', message: 'Nothing has changed.', tone: 'neutral' },
  refused: {
    title: 'Couldn’t restore purchases',
    message: 'Sign in to the store and try again.',
    tone: 'danger',
  },
};
