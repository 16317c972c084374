import type { FeedbackDraft } from '../../core/models/feedback';
import { openStorage } from '../records/storage';
import type { Command } from '../types';

export function readFeedbackDraft(): Command<
  Promise<FeedbackDraft | undefined>
> {
  return async dispatch => dispatch(openStorage()).feedbackDraft();
}

/** A draft without a message is removed. */
export function keepFeedbackDraft(draft?: FeedbackDraft): Command {
  return async dispatch =>
    dispatch(openStorage()).saveFeedbackDraft(
      draft?.message.trim() ? draft : undefined,
    );
}
