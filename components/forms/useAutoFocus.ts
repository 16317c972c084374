import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { Platform, type TextInput } from 'react-native';

/** Whether the surrounding sheet is on the screen yet. Outside a sheet it is undefined. */
export const SheetShown = createContext<boolean | undefined>(undefined);

/**
 * Props for an input that starts with the focus. In a phone's sheet `autoFocus` will not do: Android
 * opens no keyboard before the sheet shows, and iOS selects the text only at a call of `focus()`.
 */
export default function useAutoFocus(wanted = false): {
  ref: RefObject<TextInput | null>;
  autoFocus: boolean;
} {
  const ref = useRef<TextInput>(null);
  const shown = useContext(SheetShown);
  const [wantedAtFirst] = useState(wanted);
  const byCall = Platform.OS !== 'web' && shown !== undefined;
  useEffect(() => {
    if (wantedAtFirst && byCall && shown) ref.current?.focus();
  }, [wantedAtFirst, byCall, shown]);
  return { ref, autoFocus: wantedAtFirst && !byCall };
}
