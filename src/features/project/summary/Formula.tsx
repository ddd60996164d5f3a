import { Fragment, type ReactElement } from 'react';
import { Text, useWindowDimensions, View, type TextStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Project } from '@/domain/model';
import { getTakesByPart } from '@/domain/takes';
import { formatInteger } from '@/features/common/formatting';
import { colors, getPartColor } from '@/theme/colors';
import { sizes } from '@/theme/dimensions';
import { maxFontScales, typeScale } from '@/theme/typography';

import { getFormulaLayout } from './formulaLayout';
import { useAnimatedCount } from './useAnimatedCount';

// In points.
const CARD_PADDING = 16;
const CAPTION_WIDTH = 92;

function getScaledDisplayStyle(fontSize: number): TextStyle {
  const scale = fontSize / typeScale.display.fontSize;
  return {
    fontSize,
    lineHeight: Math.max(typeScale.title.lineHeight, Math.round(typeScale.display.lineHeight * scale)),
    letterSpacing: typeScale.display.letterSpacing * scale,
  };
}

function AnimatedTotal({ total }: { total: bigint }): string {
  return formatInteger(useAnimatedCount(total));
}

/** "5 × 5 × 5 = 125" as one text, with each take count in the colour of its part. */
export function Formula({ project, total }: { project: Project; total: bigint }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const takeCounts = getTakesByPart(project).map((takes) => takes.length);
  const totalText = formatInteger(total);
  const layout = getFormulaLayout(takeCounts, totalText, {
    lineWidth: (width - 2 * (sizes.gutter + CARD_PADDING)) / Math.min(fontScale, maxFontScales.compact),
    captionWidth: CAPTION_WIDTH,
  });

  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-2">
      <AppText
        variant="display"
        isTabular
        className="max-w-full text-secondary"
        style={getScaledDisplayStyle(layout.factorFontSize)}
      >
        {project.parts.map((part, index) => (
          <Fragment key={part.id}>
            {index > 0 && ' × '}
            <Text style={{ color: getPartColor(part.colorIndex) }}>{takeCounts[index]}</Text>
          </Fragment>
        ))}
        {layout.isTotalOnOwnLine ? ' =\n' : ' = '}
        <Text style={[{ color: colors.foreground }, getScaledDisplayStyle(layout.totalFontSize)]}>
          <AnimatedTotal total={total} />
        </Text>
      </AppText>
      <AppText
        variant="caption"
        isCompact
        className={layout.isTotalOnOwnLine ? 'self-end pb-0.5' : undefined}
      >
        {totalText === '1' ? 'combination' : 'combinations'}
      </AppText>
    </View>
  );
}
