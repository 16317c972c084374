import { useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import type { Handler } from '../../components/handler';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import useFormats from '../../context/useFormats';
import type { Answers, Questions } from '../../core/data/importing/types';
import { space, text } from '../../styles/theme';
import { promptFor, type Prompt } from './prompts';

type Props = {
  fileName: string;
  questions: Questions;
  refusal?: string;
  onAnswer: Handler<[Answers]>;
  onBack: Handler;
};

export default function QuestionStep({
  fileName,
  questions,
  refusal,
  onAnswer,
  onBack,
}: Props): ReactNode {
  const formats = useFormats();
  const [secondHalf, setSecondHalf] = useState<Prompt>();
  const prompt = secondHalf ?? promptFor(questions, formats);
  if (!prompt) return null;
  return (
    <>
      <Notice tone="error" message={refusal} />
      <View style={{ gap: space.xs }}>
        <Text style={text.muted}>{fileName}</Text>
        <Text role="heading" aria-level={2} style={text.heading}>
          {prompt.title}
        </Text>
        <Text style={text.body}>{prompt.message}</Text>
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
                : onAnswer(option.answer)
            }
          />
        ))}
      </Card>
      <Button
        kind="link"
        label="Previous step"
        onPress={secondHalf ? () => setSecondHalf(undefined) : onBack}
      />
    </>
  );
}
