import type { ReactNode } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import GlyphCircle from '../../components/icons/GlyphCircle';
import LeadCard from '../../components/LeadCard';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Spinner from '../../components/Spinner';
import ThemedText from '../../components/ThemedText';
import LIMITS from '../../core/models/limits';
import useTheme from '../../styles/useTheme';
import ServerProblem from '../account/ServerProblem';
import useServerReply from '../account/useServerReply';
import type { ScreenProps } from '../routes';
import usePremiumPlan from './usePremiumPlan';

export default function Paywall({
  navigation,
}: ScreenProps<'Paywall'>): ReactNode {
  const { colors } = useTheme();
  const { reply: offer, problem, askAgain } = useServerReply('health');
  // The person may have gone back while the answer was on its way.
  const leave = (): void => {
    if (navigation.isFocused()) navigation.goBack();
  };
  const plan = usePremiumPlan(leave);

  return (
    <Page>
      <LeadCard
        title="Schedules"
        figure="No limit"
        line={`A free account has ${LIMITS.freeEnabledSchedules} schedules on at once. Premium has as many as you like.`}
        aside={
          <GlyphCircle name="crown" color={colors.fill.darkBlue} size={64} />
        }
      />
      <Card flush title="What it unlocks">
        <ListRow
          glyph="calendar-multiple"
          color={colors.fill.purple}
          title="Any number of schedules"
          detail="Work days, weekends, shifts and holidays, all on together"
        />
      </Card>
      {plan.isPremium ? (
        <Notice tone="good" message={`${plan.name}. ${plan.terms}.`} />
      ) : (
        <>
          <ServerProblem problem={problem} onRetry={askAgain} />
          {!offer && !problem && <Spinner name="Asking the server" />}
          {offer && (
            <Notice
              message={
                offer.testPurchases
                  ? 'This is a test purchase: no money is taken.'
                  : 'This server sells nothing. Whoever runs it can give you premium.'
              }
            />
          )}
          <Notice tone="error" message={plan.problem} />
          {offer?.testPurchases && (
            <Button
              label="Purchase"
              busy={plan.underWay === 'purchase'}
              onPress={() => plan.obtain('purchase')}
            />
          )}
          <Button
            kind="link"
            label="Restore"
            busy={plan.underWay === 'restore'}
            onPress={() => plan.obtain('restore')}
          />
        </>
      )}
      <ThemedText variant="footnote">
        Reminders, weigh-ins, water tracking and all fourteen drinks are always
        free. If premium ends, you keep every schedule.
      </ThemedText>
    </Page>
  );
}
