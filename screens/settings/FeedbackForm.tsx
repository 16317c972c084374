import { useEffect, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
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
import useFeedbackOutcome from './useFeedbackOutcome';

const CATEGORIES = ['idea', 'bug', 'other'] as const;

const schema = feedbackSchema.pick({ category: true, message: true });

const styles = StyleSheet.create({
  message: { minHeight: 160, textAlignVertical: 'top' },
});

export default function FeedbackForm({
  draft,
}: {
  draft: FeedbackDraft;
}): ReactNode {
  const { t } = useTranslation();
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
    if (outcome) showToast(t(`settings.feedback.outcomes.${outcome}`));
  }, [outcome, t]);
  useDiscardGuard(!kept && !queued && message.trim() !== '', finished);

  const { length } = message.trim();
  return (
    <Card>
      <Field label={t('settings.feedback.category')}>
        <Segments
          name={t('settings.feedback.category')}
          options={CATEGORIES.map(value => ({
            value,
            label: t(`settings.feedback.categories.${value}`),
          }))}
          value={category.value}
          onChange={category.onChange}
        />
      </Field>
      <TextField
        control={control}
        name="message"
        label={t('settings.feedback.message')}
        placeholder={t(`settings.feedback.prompts.${category.value}`)}
        multiline
        readOnly={queued}
        style={styles.message}
      />
      <ThemedText variant={length > LIMITS.feedbackLength ? 'error' : 'muted'}>
        {t('settings.feedback.length', {
          length,
          limit: LIMITS.feedbackLength,
        })}
      </ThemedText>
      <SaveButton
        form={form}
        label={t('settings.feedback.send')}
        busy={form.busy || queued}
      />
    </Card>
  );
}
