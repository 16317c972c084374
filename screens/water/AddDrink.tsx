import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import Card from '../../components/Card';
import DrinkGrid from '../../components/water/DrinkGrid';
import useFormats from '../../context/useFormats';
import type { DrinkKey } from '../../core/models/drinks';
import { hapticTick } from '../../utils/haptics';
import useAppNavigation from '../useAppNavigation';
import RecentServings from './RecentServings';
import LogDrinkSheet from './LogDrinkSheet';

type Props = { earlierDay: string | undefined };

export default function AddDrink({ earlierDay }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formats = useFormats();
  // The sheet keeps the day for which it was opened, though midnight moves the tab on.
  const [opened, setOpened] = useState<Props & { drink: DrinkKey }>();
  const editSizes = (drink: DrinkKey): void => {
    setOpened(undefined);
    navigation.navigate('DrinkSizes', { drink });
  };
  const open = useLatestCallback((drink: DrinkKey) =>
    setOpened({ drink, earlierDay }),
  );
  const hold = useLatestCallback((drink: DrinkKey) => {
    hapticTick();
    editSizes(drink);
  });
  return (
    <Card
      title={
        earlierDay
          ? t('water.add.toDay', { day: formats.day(earlierDay) })
          : t('water.add.title')
      }
    >
      <RecentServings earlierDay={earlierDay} />
      <DrinkGrid onPress={open} onLongPress={hold} />
      {opened && (
        <LogDrinkSheet
          {...opened}
          onEdit={() => editSizes(opened.drink)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Card>
  );
}
