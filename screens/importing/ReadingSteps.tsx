import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ProgressStep from './ProgressStep';
import QuestionStep from './QuestionStep';
import StepPage from './StepPage';
import type { Reading } from './useReading';

type Props<Preview> = {
  name: string;
  reading: Reading<Preview>;
  children: (preview: Preview) => ReactNode;
};

/** The steps that a table goes through, whatever it holds. `children` draws the preview. */
export default function ReadingSteps<Preview>({
  name,
  reading: { step, answer, back },
  children,
}: Props<Preview>): ReactNode {
  const { t } = useTranslation();
  return (
    <StepPage step={step.kind}>
      {step.kind === 'reading' && (
        <ProgressStep title={t('importing.progress.reading')} message={name} />
      )}
      {step.kind === 'question' && (
        <QuestionStep step={step} answer={answer} back={back} />
      )}
      {step.kind === 'preview' && children(step.preview)}
    </StepPage>
  );
}
