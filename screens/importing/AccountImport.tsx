import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import {
  previewAccount,
  type AccountPreview,
} from '../../store/importing/account';
import errorText from '../../utils/errorText';
import AccountPreviewStep from './AccountPreviewStep';
import ProgressStep from './ProgressStep';
import StepPage from './StepPage';
import type { OpenImport } from './useImportFlow';

type Props = { json: unknown; open: OpenImport };

export default function AccountImport({ json, open }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [preview, setPreview] = useState<AccountPreview>();

  const read = useEffectEvent(() => {
    dispatch(previewAccount(json)).then(
      result => {
        if ('refusal' in result) {
          const { refusal, field } = result;
          open.refuse(t(`account.import.refusals.${refusal}`, { field }));
        } else setPreview(result);
      },
      (error: unknown) => open.refuse(errorText(error)),
    );
  });
  useEffect(() => read(), []);

  return (
    <StepPage step={preview ? 'preview' : 'reading'}>
      {preview ? (
        <AccountPreviewStep preview={preview} open={open} />
      ) : (
        <ProgressStep
          title={t('importing.progress.reading')}
          message={open.name}
        />
      )}
    </StepPage>
  );
}
