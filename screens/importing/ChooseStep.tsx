import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import ThemedText from '../../components/ThemedText';
import { space } from '../../styles/theme';
import type { Subject } from './useImportFlow';

const SUBJECTS = ['weights', 'drinks'] as const;

type Props = {
  name: string;
  refusal?: string;
  choose: (subject: Subject) => void;
  back: () => void;
};

export default function ChooseStep({
  name,
  refusal,
  choose,
  back,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="error" message={refusal} />
      <View style={{ gap: space.xs }}>
        <ThemedText variant="muted">{name}</ThemedText>
        <Heading variant="heading">{t('importing.choose.title')}</Heading>
        <ThemedText>{t('importing.choose.message')}</ThemedText>
      </View>
      <Card flush>
        {SUBJECTS.map(subject => (
          <ListRow
            key={subject}
            title={t(`importing.choose.${subject}`)}
            chevron
            onPress={() => choose(subject)}
          />
        ))}
      </Card>
      <Button kind="link" label={t('importing.back')} onPress={back} />
    </>
  );
}
