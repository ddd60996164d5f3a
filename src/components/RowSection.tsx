import type { ReactElement, ReactNode } from 'react';

import { Card } from './Card';
import { RowGroup } from './RowGroup';
import { Section } from './Section';

/** A titled card of rows. */
export function RowSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Section title={title}>
      <Card className="py-0">
        <RowGroup>{children}</RowGroup>
      </Card>
    </Section>
  );
}
