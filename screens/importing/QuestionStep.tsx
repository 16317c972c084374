import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import ThemedText from '../../components/ThemedText';
import useFormats from '../../context/useFormats';
import { space } from '../../styles/theme';
import { promptFor, type Prompt } from './prompts';
import type { Reading, Step } from './useReading';

type Props = Omit<Reading<never>, 'step'> & {
  step: Extract<Step<never>, { kind: 'question' }>;
};

export default function QuestionStep({
  step: { source, questions, refusal },
  answer,
  back,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [secondHalf, setSecondHalf] = useState<Prompt>();
  const prompt = secondHalf ?? promptFor(questions, formats, t);
  if (!prompt) return null;
  return (
    <>
      <Notice tone="error" message={refusal} />
      <View style={{ gap: space.xs }}>
        <ThemedText variant="muted">{source.name}</ThemedText>
        <Heading variant="heading">{prompt.title}</Heading>
        <ThemedText>{prompt.message}</ThemedText>
      </View>
      <Card flush>
        {prompt.options.map(option => (
          <ListRow
            key={JSON.stringify(option)}
            title={option.title}
            detail={option.detail}
            chevron
            onPress={() =>
              'next' in option
                ? setSecondHalf(option.next)
                : answer(option.answer)
            }
          />
        ))}
      </Card>
      <Button
        kind="link"
        label={t('importing.back')}
        onPress={secondHalf ? () => setSecondHalf(undefined) : back}
      />
    </>
  );
}
