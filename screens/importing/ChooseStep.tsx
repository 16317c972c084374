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
import type { OpenFile, Subject } from './useImportFlow';

type Props = {
  file: OpenFile;
  refusal?: string;
  choose: (file: OpenFile, subject: Subject) => void;
  back: () => void;
};

export default function ChooseStep({
  file,
  refusal,
  choose,
  back,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { name, contents } = file;
  return (
    <>
      <Notice tone="error" message={refusal} />
      <View style={{ gap: space.xs }}>
        <ThemedText variant="muted">{name}</ThemedText>
        <Heading variant="heading">{t('importing.choose.title')}</Heading>
        <ThemedText>{t('importing.choose.message')}</ThemedText>
      </View>
      <Card flush>
        {contents.sheets?.map(sheet => (
          <ListRow
            key={sheet.name}
            title={t('importing.choose.sheet', { name: sheet.name })}
            chevron
            onPress={() =>
              choose(
                { name, contents: { ...contents, weights: sheet.table } },
                'weights',
              )
            }
          />
        ))}
        {!contents.sheets && (
          <ListRow
            title={t('importing.choose.weights')}
            chevron
            onPress={() => choose(file, 'weights')}
          />
        )}
        {contents.drinks && (
          <ListRow
            title={t('importing.choose.drinks')}
            chevron
            onPress={() => choose(file, 'drinks')}
          />
        )}
      </Card>
      <Button kind="link" label={t('importing.back')} onPress={back} />
    </>
  );
}
