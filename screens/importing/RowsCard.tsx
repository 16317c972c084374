import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ThemedText from '../../components/ThemedText';
import { space } from '../../styles/theme';
import useTheme from '../../styles/useTheme';

type Props<Item> = {
  title: string;
  /** A line above the rows that says what to do with them. */
  intro?: string;
  items: readonly Item[];
  /** Returns a list row with its key. */
  renderRow: (item: Item) => ReactNode;
};

const FIRST_ROWS = 3;
const MORE_ROWS = 50;

/** The first few of a list that may be thousands long. Nothing shows for an empty one. */
export default function RowsCard<Item>({
  title,
  intro,
  items,
  renderRow,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const { surfaces } = useTheme();
  const [shown, setShown] = useState(FIRST_ROWS);
  const more = Math.min(MORE_ROWS, items.length - shown);
  if (items.length === 0) return null;
  return (
    <Card title={title} flush>
      {intro !== undefined && (
        <ThemedText
          variant="muted"
          style={{ paddingHorizontal: space.l, paddingBottom: space.m }}
        >
          {intro}
        </ThemedText>
      )}
      {items.slice(0, shown).map(renderRow)}
      {more > 0 && (
        <View style={surfaces.hairline}>
          <Button
            kind="link"
            label={t('importing.preview.showMore', { more })}
            name={t('importing.preview.showMoreOf', { more, title })}
            onPress={() => setShown(shown + more)}
          />
        </View>
      )}
    </Card>
  );
}
