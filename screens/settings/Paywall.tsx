import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import GlyphCircle from '../../components/icons/GlyphCircle';
import LeadCard from '../../components/LeadCard';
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
  const { t } = useTranslation();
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
        title={t('settings.paywall.unlocks')}
        figure={t('settings.premium.unlimited')}
        line={t('settings.paywall.freeLimit', {
          count: LIMITS.freeEnabledSchedules,
        })}
        aside={
          <GlyphCircle name="crown" color={colors.fill.darkBlue} size={64} />
        }
      />
      {plan.isPremium ? (
        <Notice tone="good" message={t('settings.premium.obtained')} />
      ) : (
        <>
          <ServerProblem problem={problem} onRetry={askAgain} />
          {!offer && !problem && (
            <Spinner name={t('settings.paywall.asking')} />
          )}
          {offer && (
            <Notice
              message={
                offer.testPurchases
                  ? t('settings.paywall.testPurchase')
                  : t('settings.paywall.sellsNothing')
              }
            />
          )}
          <Notice tone="error" message={plan.problem} />
          {offer?.testPurchases && (
            <Button
              label={t('settings.premium.purchase')}
              busy={plan.underWay === 'purchase'}
              onPress={() => plan.obtain('purchase')}
            />
          )}
          <Button
            kind="link"
            label={t('settings.premium.restore')}
            busy={plan.underWay === 'restore'}
            onPress={() => plan.obtain('restore')}
          />
        </>
      )}
      <ThemedText variant="footnote">
        {t('settings.paywall.alwaysFree')}
      </ThemedText>
    </Page>
  );
}
