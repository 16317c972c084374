import { useState, type ReactNode } from 'react';
import { ask } from '../../components/ask';
import Button from '../../components/Button';
import Card from '../../components/Card';
import GlyphButton from '../../components/GlyphButton';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import DRINKS from '../../components/water/drinks';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import useUndoToast from '../../context/useUndoToast';
import {
  hasOnlyDefaults,
  LAST_SIZE,
  SIZES_FULL,
  sizesOf,
} from '../../core/data/water/sizes';
import type { DrinkSize } from '../../core/models/drinks';
import LIMITS from '../../core/models/limits';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSizeSources } from '../../store/water/selectors';
import { deleteSize, restoreDefaultSizes } from '../../store/water/commands';
import useTheme from '../../styles/useTheme';
import type { ScreenProps } from '../routes';
import SizeFormSheet from './SizeFormSheet';

export default function DrinkSizes({
  route,
}: ScreenProps<'DrinkSizes'>): ReactNode {
  const { colors } = useTheme();
  const { drink } = route.params;
  const { name, glyph, color } = DRINKS[drink];
  const dispatch = useAppDispatch();
  const offerUndo = useUndoToast();
  const formats = useFormats();
  const source = useAppSelector(selectSizeSources)(drink);
  const sizes = sizesOf(source);
  const full = sizes.length >= LIMITS.sizesPerDrink;
  const [form, setForm] = useState<{ size?: DrinkSize }>();

  const remove = async (size: DrinkSize): Promise<void> => {
    offerUndo(
      `Deleted ${size.label}`,
      await dispatch(deleteSize(drink, size.id)),
    );
  };
  const restore = async (): Promise<void> => {
    const agreed = await ask({
      title: 'Restore the default sizes?',
      message: `Your own sizes for ${name} will go. Drinks already logged stay as they are.`,
      yes: 'Restore',
      destructive: true,
    });
    if (agreed) await dispatch(restoreDefaultSizes(drink));
  };

  return (
    <Page>
      <Card flush title={name}>
        {sizes.map(size => {
          const volume = formats.volume(size.volumeMl);
          return (
            <ListRow
              key={size.id}
              glyph={glyph}
              color={color}
              title={size.label}
              figure={volume}
              name={`Edit ${size.label}, ${volume}`}
              onPress={() => setForm({ size })}
              controls={
                <GlyphButton
                  name={`Delete ${size.label}, ${volume}`}
                  glyph="trash-can-outline"
                  color={colors.text.muted}
                  disabled={sizes.length === 1}
                  onPress={() => remove(size)}
                />
              }
            />
          );
        })}
      </Card>
      <ThemedText variant="muted">
        Tap a size to change it. Drinks already logged never change.
      </ThemedText>
      {sizes.length === 1 && <Notice message={LAST_SIZE} />}
      {full && <Notice message={SIZES_FULL} />}
      <Button
        label="Add size"
        glyph="plus"
        disabled={full}
        onPress={() => setForm({})}
      />
      {!hasOnlyDefaults(source) && (
        <Button kind="link" label="Restore the defaults" onPress={restore} />
      )}
      {form && (
        <SizeFormSheet
          drink={drink}
          size={form.size}
          onClose={() => setForm(undefined)}
        />
      )}
    </Page>
  );
}
