import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import { THEMES } from '../../core/models/deviceChoices';
import { LANGUAGE_NAMES, LANGUAGES } from '../../core/models/locale';
import { chooseForDevice } from '../../store/device/commands';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import useTheme from '../../styles/useTheme';
import ChoiceRow from './ChoiceRow';

/** The choices that do not sync. */
export default function DeviceCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const choices = useAppSelector(({ device }) => device.choices);
  return (
    <Card flush title={t('settings.device')}>
      <ChoiceRow
        glyph="theme-light-dark"
        color={colors.fill.grey}
        title={t('settings.theme')}
        options={THEMES.map(value => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={choices.theme}
        onChange={theme => dispatch(chooseForDevice({ theme }))}
      />
      <ChoiceRow
        glyph="translate"
        color={colors.fill.green}
        title={t('settings.language')}
        options={[
          { value: 'system', label: t('settings.systemLanguage') },
          ...LANGUAGES.map(value => ({
            value,
            label: LANGUAGE_NAMES[value],
            language: value,
          })),
        ]}
        value={choices.language}
        onChange={language => dispatch(chooseForDevice({ language }))}
      />
    </Card>
  );
}
