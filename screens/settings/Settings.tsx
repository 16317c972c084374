import type { ReactNode } from 'react';
import Card from '../../components/Card';
import Field from '../../components/forms/Field';
import Toggle from '../../components/forms/Toggle';
import ListRow from '../../components/ListRow';
import Page from '../../components/Page';
import Segments from '../../components/Segments';
import { showFailure } from '../../components/toast';
import type { Draft } from '../../core/data/edits';
import { editSettings } from '../../store/editing';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors/settings';

export default function Settings(): ReactNode {
  const dispatch = useAppDispatch();
  const { weightUnit, volumeUnit, waterEnabled } =
    useAppSelector(selectSettings);
  const set = (fields: Partial<Draft<'settings'>>): void => {
    dispatch(editSettings(() => fields)).catch(showFailure);
  };
  return (
    <Page>
      <Card title="Units">
        <Field label="Weight">
          <Segments
            name="Weight unit"
            value={weightUnit}
            onChange={unit => set({ weightUnit: unit })}
            options={[
              { value: 'kg', label: 'kg' },
              { value: 'lb', label: 'lb' },
            ]}
          />
        </Field>
        <Field label="Drinks">
          <Segments
            name="Drink unit"
            value={volumeUnit}
            onChange={unit => set({ volumeUnit: unit })}
            options={[
              { value: 'ml', label: 'ml' },
              { value: 'oz', label: 'oz' },
            ]}
          />
        </Field>
      </Card>
      <Card flush>
        <ListRow
          glyph="water"
          title="Water tracking"
          controls={
            <Toggle
              name="Water tracking"
              value={waterEnabled}
              onChange={on => set({ waterEnabled: on })}
            />
          }
        />
      </Card>
    </Page>
  );
}
