import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
import { hasOnlyDefaults } from '../../core/data/water/sizes';
import type { DrinkSize } from '../../core/models/drinks';
import LIMITS from '../../core/models/limits';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSizeSources } from '../../store/water/selectors';
import { deleteSize, restoreDefaultSizes } from '../../store/water/commands';
import useTheme from '../../styles/useTheme';
import type { ScreenProps } from '../routes';
import SizeFormSheet from './SizeFormSheet';
import useSizes from './useSizes';

export default function DrinkSizes({
  route,
}: ScreenProps<'DrinkSizes'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { drink } = route.params;
  const { glyph, color } = DRINKS[drink];
  const name = t(`water.drinks.${drink}`);
  const dispatch = useAppDispatch();
  const offerUndo = useUndoToast();
  const formats = useFormats();
  const source = useAppSelector(selectSizeSources)(drink);
  const sizes = useSizes(drink);
  const full = sizes.length >= LIMITS.sizesPerDrink;
  const [form, setForm] = useState<{ size?: DrinkSize }>();

  const remove = async (size: DrinkSize): Promise<void> => {
    offerUndo(
      t('water.deleted', { what: size.label }),
      await dispatch(deleteSize(drink, size.id)),
    );
  };
  const restore = async (): Promise<void> => {
    const agreed = await ask({
      title: t('water.sizes.askRestore'),
      message: t('water.sizes.restoreHint', { drink: name }),
      yes: t('water.sizes.confirmRestore'),
      destructive: true,
    });
    if (agreed) await dispatch(restoreDefaultSizes(drink));
  };

  return (
    <Page>
      <Card flush title={name}>
        {sizes.map(size => {
          const volume = formats.volume(size.volumeMl);
          const what = `${size.label}, ${volume}`;
          return (
            <ListRow
              key={size.id}
              glyph={glyph}
              color={color}
              title={size.label}
              figure={volume}
              name={t('water.edit', { what })}
              onPress={() => setForm({ size })}
              controls={
                <GlyphButton
                  name={t('water.delete', { what })}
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
      <ThemedText variant="muted">{t('water.sizes.hint')}</ThemedText>
      {sizes.length === 1 && <Notice message={t('faults.lastSize')} />}
      {full && (
        <Notice
          message={t('faults.sizesFull', { max: LIMITS.sizesPerDrink })}
        />
      )}
      <Button
        label={t('water.sizes.add')}
        glyph="plus"
        disabled={full}
        onPress={() => setForm({})}
      />
      {!hasOnlyDefaults(source) && (
        <Button
          kind="link"
          label={t('water.sizes.restore')}
          onPress={restore}
        />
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
