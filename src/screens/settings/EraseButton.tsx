import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { showErrorToast } from '../../components/toast/showToast';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { eraseAllData } from '../../store/eraseAllData';

export function EraseButton(): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const services = useServices();

  async function confirmAndErase(): Promise<void> {
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: t('data.erase.title'),
      message: t('data.erase.message'),
      confirmLabel: t('data.erase.confirm'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) {
      await eraseAllData(store, services).catch(() => showErrorToast(t('data.erase.failed')));
    }
  }

  return (
    <Button
      variant="destructive"
      icon="trash-can"
      label={t('data.erase.action')}
      onPress={confirmAndErase}
    />
  );
}
