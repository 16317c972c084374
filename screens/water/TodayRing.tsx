import { createElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Glyph from '../../components/icons/Glyph';
import Tappable from '../../components/Tappable';
import Ring from '../../components/water/Ring';
import ServingButton from './ServingButton';
import TotalOfGoal from './TotalOfGoal';
import { standingWords, totalWords } from '../../components/water/waterWords';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import { sizesOf } from '../../core/data/water/sizes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/device/selectors';
import {
  selectProgressOn,
  selectSizeSources,
} from '../../store/water/selectors';
import { showWaterDay } from '../../store/water/commands';
import { layout, space } from '../../styles/theme';
import useTheme, { themedStyles } from '../../styles/useTheme';
import { usePart } from '../later/loading';
import useAppNavigation from '../useAppNavigation';
import useRecentServings from './useRecentServings';

const useStyles = themedStyles(({ surfaces }) => ({
  card: { ...surfaces.card, gap: space.m },
  summary: { ...layout.wrap, justifyContent: 'flex-start', columnGap: space.l },
  title: { ...layout.row, gap: 0 },
  words: { flexShrink: 1 },
}));

export default function TodayRing(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const day = useAppSelector(state => selectProgressOn(state, today));
  const [glass] = sizesOf(useAppSelector(selectSizeSources)('water'));
  const serving =
    useRecentServings()[0] ??
    (glass && { iconId: 'water' as const, volumeMl: glass.volumeMl });
  // The ring stands still until Reanimated has loaded, which a launch does not wait for.
  const ring = createElement(usePart('MovingRing') ?? Ring, {
    percent: day.percent,
    size: 80,
    tone: 'onCard',
  });
  const standing = standingWords(day, today, formats, t);

  return (
    <View style={styles.card}>
      <Tappable
        aria-label={t('water.day.summary', {
          total: totalWords(day, formats),
          standing,
        })}
        style={styles.summary}
        onPress={() => {
          dispatch(showWaterDay());
          navigation.navigate('Tabs', { screen: 'Water' });
        }}
      >
        {ring}
        <View style={styles.words}>
          <View style={styles.title}>
            <ThemedText variant="label">{t('water.title')}</ThemedText>
            <Glyph name="chevron-right" color={colors.text.muted} size={18} />
          </View>
          <TotalOfGoal day={day} />
          <ThemedText variant="muted">{standing}</ThemedText>
        </View>
      </Tappable>
      {serving && <ServingButton serving={serving} />}
    </View>
  );
}
