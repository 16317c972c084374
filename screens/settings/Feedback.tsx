import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, Text } from 'react-native';
import Card from '../../components/Card';
import { useDiscardGuard } from '../../components/forms/discarding';
import Field from '../../components/forms/Field';
import SaveButton from '../../components/forms/SaveButton';
import TextField from '../../components/forms/TextField';
import useSavingForm from '../../components/forms/useSavingForm';
import Page from '../../components/Page';
import Segments from '../../components/Segments';
import { showToast } from '../../components/toast';
import { feedbackSchema } from '../../core/models/feedback';
import LIMITS from '../../core/models/limits';
import { queueFeedback } from '../../store/records/commands';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { text } from '../../styles/theme';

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

const schema = feedbackSchema.pick({ category: true, message: true });

const styles = StyleSheet.create({
  message: { minHeight: 160, textAlignVertical: 'top' },
});

export default function Feedback(): ReactNode {
  const dispatch = useAppDispatch();
  const cutOff = useAppSelector(({ sync }) => Boolean(sync.trouble));
  const [sent, setSent] = useState(false);
  const form = useSavingForm({
    schema,
    initial: { category: 'idea' as const, message: '' },
    save: async typed => {
      await dispatch(queueFeedback(typed));
      showToast(
        cutOff
          ? 'Thank you. Your feedback will be sent when you are back online.'
          : 'Thank you. Your feedback is on its way.',
      );
      setSent(true);
    },
  });
  const { control } = form;
  const { field: category } = useController({ control, name: 'category' });
  const message = useWatch({ control, name: 'message' });
  useDiscardGuard(message.trim() !== '', sent);

  return (
    <Page>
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
          hint={`${message.length} of ${LIMITS.feedbackLength} characters`}
          multiline
          style={styles.message}
        />
        <SaveButton form={form} label="Send" busy={form.busy || sent} />
      </Card>
      <Text style={text.muted}>
        It goes to whoever runs your server, with your email and the app&rsquo;s
        version.
      </Text>
    </Page>
  );
}
