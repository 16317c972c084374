import type { ReactNode } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import useTheme from '../../styles/useTheme';
import type { StepProps } from './useImportFlow';

export default function PickStep({ step, pick }: StepProps<'pick'>): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Notice
        tone="error"
        message={step.refusal && `${step.refusal} Nothing was changed.`}
      />
      <EmptyState
        glyph="file-import-outline"
        title="Bring your history"
        message="Choose a CSV file with dates and weights. You’ll see what it holds before anything is saved."
      >
        <Button
          label="Choose a file"
          glyph="folder-open-outline"
          onPress={pick}
        />
      </EmptyState>
      <Card title="Where to get one" flush>
        <ListRow
          glyph="cellphone"
          color={colors.fill.purple}
          title="Another app or a smart scale"
          detail="Look for Export in its settings, and choose CSV. If you get a ZIP, unpack it first."
        />
        <ListRow
          glyph="table"
          color={colors.fill.green}
          title="Your own spreadsheet"
          detail="Save or download it as CSV. Kilograms, pounds and stones all work."
        />
      </Card>
    </>
  );
}
