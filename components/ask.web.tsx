import { useEffect, useState, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, Text, View } from 'react-native';
import { colors, layout, space, text } from '../styles/theme';
import type * as Phone from './ask';
import Button from './Button';
import Heading from './Heading';

type Asked = Phone.Question & { resolve: (answer: boolean) => void };

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    ...layout.card,
    width: '100%',
    maxWidth: 360,
    gap: space.m,
    padding: space.xl,
    paddingBottom: space.m,
  },
  answers: { ...layout.wrap, justifyContent: 'flex-end' },
});

let show: ((asked: Asked) => void) | undefined;

export const ask: typeof Phone.ask = question =>
  new Promise(resolve => {
    show?.({ ...question, resolve });
  });

export function AskHost(): ReactNode {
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
          <Heading style={text.title}>{asked.title}</Heading>
          {asked.message !== undefined && (
            <Text style={text.body}>{asked.message}</Text>
          )}
          <View style={styles.answers}>
            <Button
              kind="link"
              label={asked.no ?? 'Cancel'}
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
