import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Glyph from '../../components/icons/Glyph';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  resumeReminders,
  selectPausedUntil,
} from '../../store/reminders/pause';
import { layout, space } from '../../styles/theme';
import useTheme from '../../styles/useTheme';
import momentWords from './momentWords';

const styles = StyleSheet.create({
  line: { ...layout.wrap, rowGap: 0, paddingLeft: space.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto', width: 180 },
});

export default function PausedNotice(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const until = useAppSelector(selectPausedUntil);
  if (until === undefined) return null;
  return (
    <View style={styles.line}>
      <Glyph name="bell-off-outline" color={colors.text.muted} size={20} />
      <ThemedText variant="muted" style={styles.words}>
        {t('reminding.pause.until', momentWords(until, formats))}
      </ThemedText>
      <Button
        kind="link"
        label={t('reminding.pause.resume')}
        onPress={() => dispatch(resumeReminders())}
      />
    </View>
  );
}
