import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { FREE_EXPORT_LIMIT, MAX_BATCH_SIZE } from '@/domain/limits';

import { LegalDocument } from './LegalDocument';

const SECTIONS = [
  {
    heading: 'Using Takemix',
    body: 'You may use Takemix for personal and commercial work. The terms of the app store you installed it from also apply.',
  },
  {
    heading: 'Your content',
    body: 'You keep every right to your clips and to the videos you make. You are responsible for having permission to use what is in them, and for following the rules of the platforms you post to.',
  },
  {
    heading: 'Free plan',
    body: `The free plan lets you create projects, preview their combinations and export ${FREE_EXPORT_LIMIT} videos per project.`,
  },
  {
    heading: 'Takemix Pro',
    body: `Pro is a monthly subscription with unlimited exports, batches of up to ${MAX_BATCH_SIZE} videos and future features. Your store account is charged when you confirm, and again each month unless you cancel at least 24 hours before the period ends.`,
  },
  {
    heading: 'Cancelling and refunds',
    body: 'Cancel at any time with Manage subscription in Settings. Pro lasts until the end of the paid period, and you keep your projects and videos. Deleting the app does not cancel the subscription. The store handles refunds.',
  },
  {
    heading: 'Keep your originals',
    body: 'Projects exist only on this phone, so we can’t recover them. As far as the law allows, Takemix is provided as is, without warranty. Nothing here limits your rights as a consumer.',
  },
  {
    heading: 'Open-source software',
    body: 'Parts of Takemix are covered by open-source licences, which are listed in Settings. Nothing here limits the rights those licences give you.',
  },
];

export function TermsScreen(): ReactElement {
  return (
    <LegalDocument
      title="Terms of use"
      icon={FileText}
      summary="Your videos are yours, and you can cancel Pro at any time."
      sections={SECTIONS}
    />
  );
}
