import { useEffect, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import { useDiscardGuard } from '../../components/forms/discarding';
import Field from '../../components/forms/Field';
import SaveButton from '../../components/forms/SaveButton';
import TextField from '../../components/forms/TextField';
import useSavingForm from '../../components/forms/useSavingForm';
import Segments from '../../components/Segments';
import { showToast } from '../../components/toast';
import ThemedText from '../../components/ThemedText';
import { feedbackSchema, type FeedbackDraft } from '../../core/models/feedback';
import LIMITS from '../../core/models/limits';
import { queueFeedback } from '../../store/records/commands';
import { useAppDispatch } from '../../store/hooks';
import { keepFeedbackDraft } from '../../store/settings/feedbackDraft';
import useFeedbackOutcome, { type FeedbackOutcome } from './useFeedbackOutcome';

const CATEGORIES = [
  { value: 'idea', label: 'Idea' },
  { value: 'bug', label: 'Bug' },
  { value: 'other', label: 'Other' },
] as const;

const PROMPTS = {
  idea: 'What would you like the app to do?',
  bug: 'What did you do, and what went wrong?',
  other: 'What is on your mind?',
};

const OUTCOMES: Record<FeedbackOutcome, string> = {
  sent: 'Thank you. Your feedback was sent.',
  waiting:
    'Thank you. Your feedback is waiting on this device, and goes as soon as the server takes it.',
  refused:
    'The server refused your feedback. It is kept under Account, with the reason.',
};

const schema = feedbackSchema.pick({ category: true, message: true });

const styles = StyleSheet.create({
  message: { minHeight: 160, textAlignVertical: 'top' },
});

export default function FeedbackForm({
  draft,
}: {
  draft: FeedbackDraft;
}): ReactNode {
  const dispatch = useAppDispatch();
  const [queuedId, setQueuedId] = useState<string>();
  const [kept, setKept] = useState(true);
  const form = useSavingForm({
    schema,
    initial: draft,
    save: async typed => {
      setQueuedId(await dispatch(queueFeedback(typed)));
    },
  });
  const { control } = form;
  const { field: category } = useController({ control, name: 'category' });
  const message = useWatch({ control, name: 'message' });
  const queued = queuedId !== undefined;
  const outcome = useFeedbackOutcome(queuedId);
  const finished = outcome !== undefined;

  useEffect(() => {
    const typed = { category: category.value, message };
    dispatch(keepFeedbackDraft(queued ? undefined : typed)).then(
      () => setKept(true),
      () => setKept(false),
    );
  }, [dispatch, category.value, message, queued]);
  useEffect(() => {
    if (outcome) showToast(OUTCOMES[outcome]);
  }, [outcome]);
  useDiscardGuard(!kept && !queued && message.trim() !== '', finished);

  const { length } = message.trim();
  return (
    <Card>
      <Field label="Category">
        <Segments
          name="Category"
          options={CATEGORIES}
          value={category.value}
          onChange={category.onChange}
        />
      </Field>
      <TextField
        control={control}
        name="message"
        label="Message"
        placeholder={PROMPTS[category.value]}
        multiline
        readOnly={queued}
        style={styles.message}
      />
      <ThemedText variant={length > LIMITS.feedbackLength ? 'error' : 'muted'}>
        {`${length} of ${LIMITS.feedbackLength} characters`}
      </ThemedText>
      <SaveButton form={form} label="Send" busy={form.busy || queued} />
    </Card>
  );
}
