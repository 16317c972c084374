import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Heading from '../../components/Heading';
import { exportWeighIns } from '../../store/importing/commands';
import { layout, space } from '../../styles/theme';
import FileButtons from '../importing/FileButtons';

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
  return (
    <View style={styles.heading}>
      <Heading variant="title" style={styles.title}>
        {t('weighIns.history.title')}
      </Heading>
      <FileButtons
        importLabel={t('weighIns.history.import')}
        exportLabel={t('weighIns.history.export')}
        exportAll={exportWeighIns}
      />
    </View>
  );
}
