import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Toggle from '../../components/forms/Toggle';
import ListRow from '../../components/ListRow';
import useFormats from '../../context/useFormats';
import { editSettings } from '../../store/settings/commands';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/selectors';
import useTheme from '../../styles/useTheme';
import WaterGoalSheet from './WaterGoalSheet';

/** The Settings card for water tracking and its goal. */
export default function WaterSettings(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const { waterEnabled, waterGoalMl } = useAppSelector(selectSettings);
  const [settingGoal, setSettingGoal] = useState(false);
  const goal = formats.volume(waterGoalMl);
  return (
    <Card title={t('water.title')} flush>
      <ListRow
        glyph="water"
        title={t('water.tracking.title')}
        detail={waterEnabled ? undefined : t('water.tracking.kept')}
        controls={
          <Toggle
            name={t('water.tracking.title')}
            value={waterEnabled}
            onChange={on =>
              dispatch(editSettings(() => ({ waterEnabled: on })))
            }
          />
        }
      />
      {waterEnabled && (
        <ListRow
          chevron
          glyph="flag-variant"
          color={colors.fill.green}
          title={t('water.goal.daily')}
          figure={goal}
          name={`${t('water.goal.daily')}, ${goal}`}
          onPress={() => setSettingGoal(true)}
        />
      )}
      {waterEnabled && settingGoal && (
        <WaterGoalSheet onClose={() => setSettingGoal(false)} />
      )}
    </Card>
  );
}
