import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../../components/Page';
import Spinner from '../../components/Spinner';
import ThemedText from '../../components/ThemedText';
import type { FeedbackDraft } from '../../core/models/feedback';
import { useAppDispatch } from '../../store/hooks';
import { readFeedbackDraft } from '../../store/settings/feedbackDraft';
import FeedbackForm from './FeedbackForm';

const BLANK: FeedbackDraft = { category: 'idea', message: '' };

export default function Feedback(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState<FeedbackDraft>();
  useEffect(() => {
    dispatch(readFeedbackDraft()).then(
      kept => setDraft(kept ?? BLANK),
      () => setDraft(BLANK),
    );
  }, [dispatch]);
  return (
    <Page>
      {draft ? (
        <FeedbackForm draft={draft} />
      ) : (
        <Spinner name={t('settings.feedback.loading')} />
      )}
      <ThemedText variant="muted">{t('settings.feedback.privacy')}</ThemedText>
    </Page>
  );
}
