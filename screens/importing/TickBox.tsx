import type { ReactNode } from 'react';
import Glyph from '../../components/icons/Glyph';
import Tappable from '../../components/Tappable';
import useTheme from '../../styles/useTheme';

type Props = {
  name: string;
  ticked: boolean;
  onChange: (ticked: boolean) => void;
};

export default function TickBox({ name, ticked, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Tappable
      role="checkbox"
      aria-label={name}
      aria-checked={ticked}
      onPress={() => onChange(!ticked)}
      style={{ alignItems: 'center' }}
    >
      <Glyph
        name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={ticked ? colors.text.blue : colors.text.muted}
        size={26}
      />
    </Tappable>
  );
}
