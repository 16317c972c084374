import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Alert } from 'react-native';

export type Question = {
  title: string;
  message?: string;
  /** The labels of the two answers. */
  yes: string;
  no?: string;
  destructive?: boolean;
};

/** Asks in the system's own dialog, which also shows over a sheet. */
export function ask({
  title,
  message,
  yes,
  no = t('common.cancel'),
  destructive,
}: Question): Promise<boolean> {
  return new Promise(resolve => {
    Alert.alert(
      title,
      message,
      [
        { text: no, style: 'cancel', onPress: () => resolve(false) },
        {
          text: yes,
          style: destructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

/** Only a browser needs the app to draw the dialog. */
export function AskHost(): ReactNode {
  return null;
}
