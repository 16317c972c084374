import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { dismissClearedNotice } from '../../store/account/clearedStorage';
import { selectToday } from '../../store/device/selectors';
import { selectClockError, vouchForClock } from '../../store/device/wrongClock';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import useFormats from '../../context/useFormats';
import { layout, space } from '../../styles/theme';

/** With large text the notices scroll, and leave the tab the rest of the screen. */
const SHARE_OF_SCREEN = 0.4;

const styles = StyleSheet.create({
  frame: { flexGrow: 0 },
  notices: { ...layout.page, gap: space.s, paddingVertical: space.s },
});

/** What is amiss with the device itself, above every tab. */
export default function DeviceNotices(): ReactNode {
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const { height } = useWindowDimensions();
  const today = useAppSelector(selectToday);
  const clockError = useAppSelector(state => selectClockError(state));
  const cleared = useAppSelector(({ session }) => session.stored?.wasCleared);
  if (!clockError && !cleared) return null;
  return (
    <ScrollView
      style={[styles.frame, { maxHeight: height * SHARE_OF_SCREEN }]}
      contentContainerStyle={styles.notices}
    >
      {clockError && (
        <Notice
          tone="warning"
          message={`This device's clock seems to be ${clockError}. It says ${formats.longDate(today)}. Correct its date to go on logging.`}
        >
          <Button
            kind="link"
            label="My clock is right"
            onPress={() => dispatch(vouchForClock())}
          />
        </Notice>
      )}
      {cleared && (
        <Notice message="This browser cleared the app's storage. Your unsent entries were saved again, and the rest comes back from the cloud.">
          <Button
            kind="link"
            label="Got it"
            onPress={() => dispatch(dismissClearedNotice())}
          />
        </Notice>
      )}
    </ScrollView>
  );
}
