import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { colors } from '@/theme/colors';

export const STYLES_BY_TONE = {
  neutral: { color: colors.secondary, icon: Info },
  info: { color: colors.accent, icon: Info },
  success: { color: colors.success, icon: CircleCheck },
  warning: { color: colors.warning, icon: TriangleAlert },
  danger: { color: colors.danger, icon: CircleAlert },
};

export type Tone = keyof typeof STYLES_BY_TONE;
