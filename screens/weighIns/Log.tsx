import { useCallback, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import useFormats from '../../context/useFormats';
import { useAppSelector, useRefresh } from '../../store/hooks';
import { selectLogLines, type LogLine } from '../../store/selectors/weighIns';
import { layout, space } from '../../styles/theme';
import MonthHeading from './MonthHeading';
import WeighInRow from './WeighInRow';

type Props = { header: ReactElement; onEdit: (date: string) => void };

const styles = StyleSheet.create({
  content: { ...layout.page, paddingTop: space.s },
});

export default function Log({ header, onEdit }: Props): ReactNode {
  const lines = useAppSelector(selectLogLines);
  const formats = useFormats();
  const renderItem = useCallback(
    ({ item }: { item: LogLine }) =>
      'weighIn' in item ? (
        <WeighInRow line={item} formats={formats} onEdit={onEdit} />
      ) : (
        <MonthHeading line={item} formats={formats} />
      ),
    [formats, onEdit],
  );
  return (
    <FlatList
      testID="log"
      data={lines}
      renderItem={renderItem}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={5}
      {...{ strictMode: true }}
      {...useRefresh()}
    />
  );
}
