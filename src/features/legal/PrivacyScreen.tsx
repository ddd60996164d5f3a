import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { LegalDocument } from './LegalDocument';

const SECTIONS = [
  {
    heading: 'What we collect',
    body: 'Nothing. Takemix has no account, no server, no ads, no analytics and no tracking.',
  },
  {
    heading: 'Your clips and projects',
    body: 'Takemix copies the clips you pick into its own storage and makes every video on this phone. Those copies are left out of cloud backups, so keep your originals.',
  },
  {
    heading: 'Photo library',
    body: 'Takemix sees only the videos you pick. It asks for photo access so that it can save finished videos. You can change this in your phone’s settings at any time.',
  },
  {
    heading: 'Exported videos',
    body: 'Exports carry no location, device name or recording date from your clips. Once you save a video to Photos or share it, that app’s own settings apply.',
  },
  {
    heading: 'Subscription',
    body: 'The only connection Takemix makes is to your phone’s app store, to show the price and check your subscription. The store handles payment. Takemix never sees your name or payment details.',
  },
  {
    heading: 'Deleting your data',
    body: 'Deleting a project removes its takes and history. Deleting the app removes everything it stored. Videos in your photo library stay there.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <LegalDocument
      title="Privacy"
      icon={ShieldCheck}
      summary="Your clips stay on this phone until you share them."
      sections={SECTIONS}
    />
  );
}
