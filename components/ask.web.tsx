import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { layout, space } from '../styles/theme';
import { themedStyles } from '../styles/useTheme';
import type * as Phone from './ask';
import Button from './Button';
import Heading from './Heading';
import ThemedText from './ThemedText';

type Asked = Phone.Question & { resolve: (answer: boolean) => void };

const useStyles = themedStyles(({ colors, surfaces }) => ({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    ...surfaces.card,
    width: '100%',
    maxWidth: 360,
    gap: space.m,
    padding: space.xl,
    paddingBottom: space.m,
  },
  answers: { ...layout.wrap, justifyContent: 'flex-end' },
}));

let show: ((asked: Asked) => void) | undefined;

export const ask: typeof Phone.ask = question =>
  new Promise(resolve => {
    show?.({ ...question, resolve });
  });

export function AskHost(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [queue, setQueue] = useState<Asked[]>([]);
  useEffect(() => {
    show = asked => setQueue(waiting => [...waiting, asked]);
  }, []);
  const [asked] = queue;
  if (!asked) return null;

  const answer = (yes: boolean): void => {
    setQueue(waiting => waiting.filter(other => other !== asked));
    asked.resolve(yes);
  };
  return (
    <Modal
      transparent
      aria-label={asked.title}
      onRequestClose={() => answer(false)}
    >
      <ScrollView contentContainerStyle={styles.scrim}>
        <View style={styles.dialog}>
          <Heading variant="title">{asked.title}</Heading>
          {asked.message !== undefined && (
            <ThemedText>{asked.message}</ThemedText>
          )}
          <View style={styles.answers}>
            <Button
              kind="link"
              label={asked.no ?? t('common.cancel')}
              onPress={() => answer(false)}
            />
            <Button
              kind={asked.destructive ? 'dangerLink' : 'link'}
              label={asked.yes}
              onPress={() => answer(true)}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}
