import { useState, type ReactNode } from 'react';
import Button from '../../components/Button';
import { useAppDispatch } from '../../store/hooks';
import type { Command } from '../../store/types';
import useAppNavigation from '../useAppNavigation';

type Props = {
  importLabel: string;
  exportLabel: string;
  /** The import takes a file for drinks, where it could be either. */
  drinks?: true;
  exportAll: () => Command;
};

/** A log's two links: to the importer, and to its export. */
export default function FileButtons({
  importLabel,
  exportLabel,
  drinks,
  exportAll,
}: Props): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [exporting, setExporting] = useState(false);
  const startExport = async (): Promise<void> => {
    setExporting(true);
    await dispatch(exportAll()).finally(() => setExporting(false));
  };
  return (
    <>
      <Button
        kind="link"
        glyph="tray-arrow-down"
        label={importLabel}
        onPress={() => navigation.navigate('Import', drinks && { drinks })}
      />
      <Button
        kind="link"
        glyph="tray-arrow-up"
        label={exportLabel}
        busy={exporting}
        onPress={startExport}
      />
    </>
  );
}
