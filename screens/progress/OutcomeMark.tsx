import type { ReactNode } from 'react';
import Glyph, { type GlyphName } from '../../components/icons/Glyph';
import type { Outcome } from '../../core/data/meals/outcomes';
import type { TextTone } from '../../styles/colors';
import useTheme from '../../styles/useTheme';

type Props = { outcome: Outcome; size: number };

/** Each has a shape of its own, and none is red. */
const LOOKS: Record<Outcome, { glyph: GlyphName; tone: TextTone }> = {
  onTime: { glyph: 'circle', tone: 'green' },
  late: { glyph: 'triangle', tone: 'purple' },
  skipped: { glyph: 'minus-thick', tone: 'secondary' },
  missed: { glyph: 'circle-outline', tone: 'secondary' },
  eaten: { glyph: 'check-bold', tone: 'blue' },
  open: { glyph: 'circle-small', tone: 'muted' },
};

export default function OutcomeMark({ outcome, size }: Props): ReactNode {
  const { colors } = useTheme();
  const { glyph, tone } = LOOKS[outcome];
  return <Glyph name={glyph} color={colors.text[tone]} size={size} />;
}
