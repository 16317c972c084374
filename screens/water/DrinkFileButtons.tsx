import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import { useAppDispatch } from '../../store/hooks';
import { exportDrinks } from '../../store/importing/drinks';
import { layout } from '../../styles/theme';
import useAppNavigation from '../useAppNavigation';

export default function DrinkFileButtons(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [exporting, setExporting] = useState(false);
  const exportAll = async (): Promise<void> => {
    setExporting(true);
    await dispatch(exportDrinks()).finally(() => setExporting(false));
  };
  return (
    <View style={[layout.wrap, { justifyContent: 'center' }]}>
      <Button
        kind="link"
        glyph="tray-arrow-down"
        label={t('water.files.import')}
        onPress={() => navigation.navigate('Import', { drinks: true })}
      />
      <Button
        kind="link"
        glyph="tray-arrow-up"
        label={t('water.files.export')}
        busy={exporting}
        onPress={exportAll}
      />
    </View>
  );
}
