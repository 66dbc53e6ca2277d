import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { isRightToLeft } from '../common/languages';
import { useLanguage } from '../hooks/useLanguage';
import { useTheme } from '../hooks/useTheme';

/** These mean "back" and "onward", so they follow the direction of reading. */
const READING_ARROWS = [ArrowLeft, ArrowRight, ChevronLeft, ChevronRight];

type Props = { icon: LucideIcon; size?: number; colour?: string };

export function Icon({ icon: Glyph, size = 22, colour }: Props) {
  const theme = useTheme();
  const isFlipped = isRightToLeft(useLanguage()) && READING_ARROWS.includes(Glyph);
  return (
    <View
      aria-hidden
      style={{ pointerEvents: 'none', transform: [{ scaleX: isFlipped ? -1 : 1 }] }}
    >
      <Glyph size={size} color={colour ?? theme.text} strokeWidth={2.4} />
    </View>
  );
}
