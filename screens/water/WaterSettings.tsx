import { useState, type ReactNode } from 'react';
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
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const { waterEnabled, waterGoalMl } = useAppSelector(selectSettings);
  const [settingGoal, setSettingGoal] = useState(false);
  const goal = formats.volume(waterGoalMl);
  return (
    <Card title="Water" flush>
      <ListRow
        glyph="water"
        title="Water tracking"
        detail={waterEnabled ? undefined : 'Your drinks and sizes are kept.'}
        controls={
          <Toggle
            name="Water tracking"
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
          title="Daily goal"
          figure={goal}
          name={`Daily goal, ${goal}`}
          onPress={() => setSettingGoal(true)}
        />
      )}
      {settingGoal && <WaterGoalSheet onClose={() => setSettingGoal(false)} />}
    </Card>
  );
}
