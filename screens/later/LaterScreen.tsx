import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ProblemPage from '../../components/ProblemPage';
import Spinner from '../../components/Spinner';
import { loadPart, usePart, type PartName } from './loading';

type Props = { route: { name: PartName } };

/** Stands for any screen that a launch does not need, and shows the one that its route names. */
export default function LaterScreen(props: Props): ReactNode {
  const { t } = useTranslation();
  const {
    route: { name },
  } = props;
  const Screen = usePart(name) as ComponentType<Props> | undefined;
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!Screen && !failed) loadPart(name).catch(() => setFailed(true));
  }, [Screen, failed, name]);

  if (Screen) return <Screen {...props} />;
  if (!failed) return <Spinner name={t('shell.opening')} />;
  return (
    <ProblemPage
      glyph="cloud-off-outline"
      title={t('shell.notLoaded.title')}
      message={t('shell.notLoaded.message')}
      onRetry={() => setFailed(false)}
    />
  );
}
