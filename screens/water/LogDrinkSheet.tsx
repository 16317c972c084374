import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import Button from '../../components/Button';
import { mayDiscard } from '../../components/forms/discarding';
import FormSheet from '../../components/forms/FormSheet';
import TextField from '../../components/forms/TextField';
import useSavingForm from '../../components/forms/useSavingForm';
import Notice from '../../components/Notice';
import { showFailure } from '../../components/toast';
import DrinkCircle from '../../components/water/DrinkCircle';
import SizeTiles from '../../components/water/SizeTiles';
import { dayWords } from '../../components/water/waterWords';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import type { DrinkKey } from '../../core/models/drinks';
import LIMITS from '../../core/models/limits';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/device/selectors';
import { layout, space } from '../../styles/theme';
import useDrinkLogger from './useDrinkLogger';
import useVolumeField from './useVolumeField';
import useSizes from './useSizes';

type Props = {
  drink: DrinkKey;
  earlierDay: string | undefined;
  onEdit: () => void;
  onClose: () => void;
};

const styles = StyleSheet.create({
  head: {
    ...layout.wrap,
    justifyContent: 'space-between',
    rowGap: 0,
    marginVertical: -space.m,
  },
});

/** Logs one of a drink's sizes, or an amount that is not kept as a size. */
export default function LogDrinkSheet({
  drink,
  earlierDay,
  onEdit,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const sizes = useSizes(drink);
  const logServing = useDrinkLogger();
  const log = (volumeMl: number): Promise<void> =>
    logServing({ iconId: drink, volumeMl }, earlierDay);
  const amount = useVolumeField(LIMITS.drinkMl);
  const form = useSavingForm({
    schema: z.object({ volumeMl: amount.schema }),
    initial: { volumeMl: amount.initial },
    save: ({ volumeMl }) => log(volumeMl).then(onClose),
  });
  const { isDirty } = form.formState;

  return (
    <FormSheet
      title={t(`water.drinks.${drink}`)}
      icon={<DrinkCircle drink={drink} />}
      form={form}
      saveButton={{ kind: 'secondary', label: t('water.add.logAmount') }}
      onClose={onClose}
    >
      <Notice
        message={
          earlierDay &&
          t('water.add.addingTo', {
            day: dayWords(earlierDay, today, formats, t),
          })
        }
      />
      <View style={styles.head}>
        <ThemedText variant="label">{t('water.add.tapSize')}</ThemedText>
        <Button
          kind="link"
          label={t('water.add.edit')}
          name={t('water.add.editSizes')}
          onPress={async () => (await mayDiscard(isDirty)) && onEdit()}
        />
      </View>
      <SizeTiles
        drink={drink}
        sizes={sizes}
        formats={formats}
        onPress={({ volumeMl }) => {
          // Closing first leaves nothing for a second tap to hit.
          onClose();
          log(volumeMl).catch(showFailure);
        }}
      />
      <TextField
        {...amount.props}
        control={form.control}
        name="volumeMl"
        label={t('water.add.otherAmount')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
