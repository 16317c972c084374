import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { selectUser } from '../../store/account/selectors';
import { useAppSelector } from '../../store/hooks';
import useTheme from '../../styles/useTheme';
import ConfirmEmail from './ConfirmEmail';
import useServerReply from './useServerReply';

function Offer({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sendsMail = useServerReply('health').reply?.mail;
  const [open, setOpen] = useState(false);
  return (
    <>
      {sendsMail && (
        <Card flush>
          <ListRow
            chevron
            glyph="email-outline"
            color={colors.fill.grey}
            title={t('account.confirm.title')}
            detail={t('account.confirm.why')}
            name={t('account.confirm.title')}
            onPress={() => setOpen(true)}
          />
        </Card>
      )}
      {open && <ConfirmEmail email={email} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Shows while the email is unconfirmed, on a server that sends mail. */
export default function ConfirmEmailCard(): ReactNode {
  const user = useAppSelector(selectUser);
  if (user?.emailConfirmed !== false) return null;
  return <Offer key={user.email} email={user.email} />;
}
