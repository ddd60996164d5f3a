import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Film from 'lucide-react-native/icons/film';
import Magnet from 'lucide-react-native/icons/magnet';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Spinner } from '@/components/Spinner';
import { Touchable } from '@/components/Touchable';
import type { Part } from '@/domain/model';
import { getPartColor } from '@/theme/colors';

/** Keyed by the default names, so that a renamed part gets the general advice. */
const GUIDANCE_BY_PART_NAME = new Map([
  ['Hook', { icon: Magnet, title: 'Add your openings', advice: 'A few seconds that stop the scroll' }],
  ['Body', { icon: Sparkles, title: 'Add your main clips', advice: 'Show the product or make your point' }],
  ['Close', { icon: Clapperboard, title: 'Add your endings', advice: 'Tell viewers what to do next' }],
]);
const GENERAL_GUIDANCE = {
  icon: Film,
  title: 'Add a few versions',
  advice: 'Each video uses one take from this part',
};

interface EmptyPartProps {
  part: Part;
  isPicking: boolean;
  onAddTakes: () => void;
}

export function EmptyPart({ part, isPicking, onAddTakes }: EmptyPartProps): ReactElement {
  const color = getPartColor(part.colorIndex);
  const { icon: Icon, title, advice } = GUIDANCE_BY_PART_NAME.get(part.name) ?? GENERAL_GUIDANCE;
  return (
    <Touchable
      disabled={isPicking}
      onPress={() => onAddTakes()}
      className="mx-gutter min-h-28 items-center justify-center gap-0.5 rounded-control border border-dashed border-muted/70 bg-surface/40 p-3"
    >
      <View className="h-8 justify-start">
        {isPicking ? <Spinner color={color} /> : <Icon size={24} color={color} />}
      </View>
      <AppText variant="bodyStrong" className="text-center">
        {isPicking ? 'Getting your videos' : title}
      </AppText>
      <AppText variant="caption" className="text-center">
        {isPicking ? 'Long or cloud clips can take a moment' : advice}
      </AppText>
    </Touchable>
  );
}
