import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Glyph, { type GlyphName } from '../../components/icons/Glyph';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import Tappable from '../../components/Tappable';
import ThemedText from '../../components/ThemedText';
import { layout, space } from '../../styles/theme';
import useTheme from '../../styles/useTheme';

type Props<Value extends string> = {
  title: string;
  glyph: GlyphName;
  color: string;
  /** `language` is for a label that is not in the app's own. */
  options: { value: Value; label: string; language?: string }[];
  value: Value;
  onChange: (value: Value) => Promise<unknown>;
};

const styles = StyleSheet.create({
  option: { ...layout.row, paddingVertical: space.l },
});

/** A row that shows what is chosen, and opens a sheet of the options. A pick is saved at once. */
export default function ChoiceRow<Value extends string>({
  options,
  value,
  onChange,
  title,
  glyph,
  color,
}: Props<Value>): ReactNode {
  const { colors, surfaces } = useTheme();
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <ListRow
        chevron
        title={title}
        glyph={glyph}
        color={color}
        detail={chosen?.label}
        name={`${title}, ${chosen?.label}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={title}>
            {options.map(option => (
              <Tappable
                key={option.value}
                role="radio"
                aria-checked={option === chosen}
                accessibilityLanguage={option.language}
                style={[styles.option, surfaces.hairline]}
                onPress={() => {
                  setOpen(false);
                  return onChange(option.value);
                }}
              >
                <ThemedText
                  variant="name"
                  style={layout.fill}
                  {...{ lang: option.language }}
                >
                  {option.label}
                </ThemedText>
                {option === chosen && (
                  <Glyph name="check" color={colors.text.blue} size={20} />
                )}
              </Tappable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
