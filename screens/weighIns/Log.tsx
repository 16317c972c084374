import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useFormats from '../../context/useFormats';
import { useAppSelector, useRefresh } from '../../store/hooks';
import { selectLogLines, type LogLine } from '../../store/selectors/weighIns';
import { layout, space } from '../../styles/theme';
import InListOrder from './InListOrder';
import MonthHeading from './MonthHeading';
import useMeasurable from './useMeasurable';
import WeighInRow from './WeighInRow';

type Props = { header: ReactElement; onEdit: (date: string) => void };

/** By default a new first row would scroll the page, to hold the old one in place. */
const STAY_PUT = { disabled: true };
const NO_LINES: LogLine[] = [];

const styles = StyleSheet.create({
  header: { ...layout.page, paddingTop: space.s, paddingBottom: 0 },
  line: { ...layout.page, paddingVertical: 0 },
});

const keyOf = ({ key }: LogLine): string => key;
const kindOf = (line: LogLine): string => ('weighIn' in line ? 'row' : 'month');

/** The tab's scrolling page. Its rows are recycled, so they keep no state. */
export default function Log({ header, onEdit }: Props): ReactNode {
  const lines = useAppSelector(selectLogLines);
  const formats = useFormats();
  const measurable = useMeasurable();
  const renderItem = useCallback(
    ({ item }: { item: LogLine }) => (
      <InListOrder>
        <View style={styles.line}>
          {'weighIn' in item ? (
            <WeighInRow line={item} formats={formats} onEdit={onEdit} />
          ) : (
            <MonthHeading line={item} formats={formats} />
          )}
        </View>
      </InListOrder>
    ),
    [formats, onEdit],
  );
  return (
    <FlashList
      testID="log"
      data={measurable ? lines : NO_LINES}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={kindOf}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      maintainVisibleContentPosition={STAY_PUT}
      // The goal's sheet lies within this list, which would otherwise take its first tap.
      keyboardShouldPersistTaps="handled"
      {...useRefresh()}
    />
  );
}
