import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/AppText';
import { mergeClassNames } from '@/components/mergeClassNames';
import type { Part } from '@/domain/model';
import { getPartCode } from '@/domain/takes';
import { colors, getPartColor } from '@/theme/colors';

interface CombinationCodeProps {
  /** A combination code such as "H2-D4-C1", or a single take code. */
  code: string;
  /** The project's current parts. The take code of a deleted part is drawn in the secondary text colour. */
  parts: readonly Part[];
  className?: string;
}

function getTakeCodeColor(takeCode: string, parts: readonly Part[]): string {
  const partCode = getPartCode(takeCode);
  const part = parts.find(({ code }) => code === partCode);
  return part ? getPartColor(part.colorIndex) : colors.secondary;
}

/** Wraps after a hyphen. */
export function CombinationCode({ code, parts, className }: CombinationCodeProps): ReactElement {
  return (
    <AppText variant="code" className={mergeClassNames('shrink text-secondary', className)}>
      {code.split('-').map((takeCode, index) => (
        <Fragment key={takeCode}>
          {index > 0 && '-'}
          <Text style={{ color: getTakeCodeColor(takeCode, parts) }}>{takeCode}</Text>
        </Fragment>
      ))}
    </AppText>
  );
}
