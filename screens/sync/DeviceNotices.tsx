import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation();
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
          message={t(`sync.clock.${clockError}`, {
            date: formats.longDate(today),
          })}
        >
          <Button
            kind="link"
            label={t('sync.clockIsRight')}
            onPress={() => dispatch(vouchForClock())}
          />
        </Notice>
      )}
      {cleared && (
        <Notice message={t('sync.cleared.message')}>
          <Button
            kind="link"
            label={t('sync.cleared.dismiss')}
            onPress={() => dispatch(dismissClearedNotice())}
          />
        </Notice>
      )}
    </ScrollView>
  );
}
