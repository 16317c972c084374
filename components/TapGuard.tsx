import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { layout } from '../styles/theme';
import {
  DOUBLE_TAP,
  isNear,
  isSecondTap,
  repeatingControls,
  spotAround,
  type Touch,
} from './secondTap';

export type Props = { children: ReactNode };

/** `repeating` is the tapped control, if it takes a second tap. */
type Tap = Touch & { repeating: object | undefined };

const CoveredSpot = createContext<Touch | undefined>(undefined);

const styles = StyleSheet.create({
  cover: { position: 'absolute', zIndex: 2 },
});

const touchOf = ({ nativeEvent }: GestureResponderEvent): Touch => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
  at: nativeEvent.timestamp,
});

/** The focused field counts too: there a double tap selects a word. */
function repeatingControlOf(target: object): object | undefined {
  const isField = target === TextInput.State.currentlyFocusedInput();
  return isField || repeatingControls.has(target) ? target : undefined;
}

/**
 * An unseen square over the last tap's spot, for what the system draws and so takes its touches
 * unasked: fields, switches and the header's back button. A `Modal` needs one of its own.
 */
export function TapCover(): ReactNode {
  const spot = useContext(CoveredSpot);
  if (!spot) return null;
  return (
    <View
      testID="tap-cover"
      collapsable={false}
      style={[styles.cover, spotAround(spot)]}
    />
  );
}

/** Makes a double tap do what one tap does, whatever the first one put under the finger. */
export function TapGuard({ children }: Props): ReactNode {
  const last = useRef<Tap>(undefined);
  const pressed = useRef<Touch>(undefined);
  const [covered, setCovered] = useState<Touch>();
  useEffect(() => {
    if (!covered) return undefined;
    const timer = setTimeout(() => setCovered(undefined), DOUBLE_TAP.ms);
    return () => clearTimeout(timer);
  }, [covered]);

  const holdsBack = (event: GestureResponderEvent): boolean => {
    const touch = touchOf(event);
    const held =
      last.current !== undefined &&
      isSecondTap(last.current, touch) &&
      event.target !== last.current.repeating;
    pressed.current = held ? undefined : touch;
    return held;
  };
  const lift = (event: GestureResponderEvent): void => {
    const touch = touchOf(event);
    if (!pressed.current || !isNear(pressed.current, touch)) return;
    const repeating = repeatingControlOf(event.target);
    last.current = { ...touch, repeating };
    setCovered(repeating ? undefined : touch);
  };
  return (
    <View
      testID="tap-guard"
      style={layout.fill}
      onStartShouldSetResponderCapture={holdsBack}
      onTouchEndCapture={lift}
    >
      <CoveredSpot value={covered}>
        {children}
        <TapCover />
      </CoveredSpot>
    </View>
  );
}
