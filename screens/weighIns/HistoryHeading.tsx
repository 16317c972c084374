import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Heading from '../../components/Heading';
import { useAppDispatch } from '../../store/hooks';
import { exportWeighIns } from '../../store/importing/commands';
import { layout, space } from '../../styles/theme';
import useAppNavigation from '../useAppNavigation';

const styles = StyleSheet.create({
  heading: {
    ...layout.wrap,
    gap: 0,
    marginTop: -space.s,
    paddingBottom: space.xs,
  },
  title: { flexGrow: 1 },
});

export default function HistoryHeading(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [exporting, setExporting] = useState(false);
  const exportAll = async (): Promise<void> => {
    setExporting(true);
    await dispatch(exportWeighIns()).finally(() => setExporting(false));
  };
  return (
    <View style={styles.heading}>
      <Heading variant="title" style={styles.title}>
        {t('weighIns.history.title')}
      </Heading>
      <Button
        kind="link"
        glyph="tray-arrow-down"
        label={t('weighIns.history.import')}
        onPress={() => navigation.navigate('Import')}
      />
      <Button
        kind="link"
        glyph="tray-arrow-up"
        label={t('weighIns.history.export')}
        busy={exporting}
        onPress={exportAll}
      />
    </View>
  );
}
