import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';

import { LegalLayout } from './LegalLayout';

interface LegalDocumentProps {
  title: string;
  icon: LucideIcon;
  summary: string;
  sections: readonly { heading: string; body: string }[];
}

export function LegalDocument({ title, icon, summary, sections }: LegalDocumentProps): ReactElement {
  return (
    <LegalLayout title={title}>
      <Card className="flex-row items-center gap-3.5">
        <IconTile icon={icon} size={44} />
        <AppText variant="bodyStrong" className="flex-1">
          {summary}
        </AppText>
      </Card>
      {sections.map(({ heading, body }) => (
        <View key={heading} className="gap-1.5">
          <AppText variant="headline" role="heading">
            {heading}
          </AppText>
          <AppText selectable className="text-secondary">
            {body}
          </AppText>
        </View>
      ))}
    </LegalLayout>
  );
}
