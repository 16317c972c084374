import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import LongList from '../../components/LongList';
import useFormats from '../../context/useFormats';
import { useAppSelector, useRefresh } from '../../store/hooks';
import { selectLogLines, type LogLine } from '../../store/weighIns/selectors';
import { layout, space } from '../../styles/theme';
import MonthHeading from './MonthHeading';
import WeighInRow from './WeighInRow';

type Props = { header: ReactElement; onEdit: (date: string) => void };

const styles = StyleSheet.create({
  header: { ...layout.page, paddingTop: space.s, paddingBottom: 0 },
  line: { ...layout.page, paddingVertical: 0 },
});

const kindOf = (line: LogLine): string => ('weighIn' in line ? 'row' : 'month');

/** The tab's scrolling page. */
export default function WeighInList({ header, onEdit }: Props): ReactNode {
  const lines = useAppSelector(selectLogLines);
  const formats = useFormats();
  const renderItem = useCallback(
    (line: LogLine) => (
      <View style={styles.line}>
        {'weighIn' in line ? (
          <WeighInRow line={line} formats={formats} onEdit={onEdit} />
        ) : (
          <MonthHeading line={line} formats={formats} />
        )}
      </View>
    ),
    [formats, onEdit],
  );
  return (
    <LongList
      items={lines}
      renderItem={renderItem}
      kindOf={kindOf}
      header={<View style={styles.header}>{header}</View>}
      refresh={useRefresh()}
    />
  );
}
