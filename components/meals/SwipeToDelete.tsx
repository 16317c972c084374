import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import useTheme, { themedStyles } from '../../styles/useTheme';
import Glyph from '../icons/Glyph';
import { showFailure } from '../toast';

type Props = {
  /** The row slides back when this settles. */
  onSwiped: () => Promise<unknown>;
  /** A mouse also clicks what it drags, so the row must ignore presses while `swiping`. */
  renderRow: (swiping: boolean) => ReactNode;
};

const useStyles = themedStyles(({ colors }) => ({
  action: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill.red,
  },
}));

function DeleteAction(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.action}>
      <Glyph name="trash-can-outline" color={colors.text.onColor} size={24} />
    </View>
  );
}

const renderAction = (): ReactNode => <DeleteAction />;

export default function SwipeToDelete({
  onSwiped,
  renderRow,
}: Props): ReactNode {
  const row = useRef<SwipeableMethods>(null);
  const [swiping, setSwiping] = useState(false);
  // After the click that ends the drag, and long before the row's spring has come to rest.
  const endSwipe = (): void => {
    setTimeout(() => setSwiping(false));
  };
  return (
    <Swipeable
      ref={row}
      testID="swipeable"
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableOpen={() => {
        onSwiped()
          .catch(showFailure)
          .finally(() => row.current?.close());
      }}
      onSwipeableWillOpen={endSwipe}
      onSwipeableWillClose={endSwipe}
    >
      {renderRow(swiping)}
    </Swipeable>
  );
}
