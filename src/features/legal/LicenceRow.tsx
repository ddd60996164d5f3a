import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';

interface LicenceRowProps {
  name: string;
  /** An SPDX identifier. */
  licence: string;
  paragraphs: readonly string[];
}

export function LicenceRow({ name, licence, paragraphs }: LicenceRowProps): ReactElement {
  const [isTextOpen, setIsTextOpen] = useState(false);
  return (
    <>
      <ListRow
        label={name}
        trailing={
          <AppText variant="caption" isCompact>
            {licence}
          </AppText>
        }
        hasChevron
        onPress={() => setIsTextOpen(true)}
      />
      {isTextOpen && (
        <Sheet title={name} onClose={() => setIsTextOpen(false)}>
          {paragraphs.map((paragraph, index) => (
            <AppText key={index} variant="caption">
              {paragraph}
            </AppText>
          ))}
        </Sheet>
      )}
    </>
  );
}
