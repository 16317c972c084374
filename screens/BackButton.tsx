import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import GlyphButton from '../components/GlyphButton';
import { space } from '../styles/theme';
import useTheme from '../styles/useTheme';
import useAppNavigation from './useAppNavigation';

const styles = StyleSheet.create({ back: { marginLeft: space.xs } });

/** For a browser, where the navigator's own is smaller than a thumb. */
export default function BackButton(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  return (
    <View style={styles.back}>
      <GlyphButton
        name={t('shell.back')}
        glyph="arrow-left"
        color={colors.text.primary}
        onPress={navigation.goBack}
      />
    </View>
  );
}
