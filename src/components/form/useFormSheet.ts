import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useAppContext';
import { runWrite } from '../toast/showToast';

interface FormSheet {
  /** Runs `write` once and closes the sheet. When it throws, the sheet stays open with its input. */
  saveAndClose(write: () => void): void;
  confirmAndDelete(text: { title: string; message: string }, write: () => void): Promise<void>;
}

/** The saving and closing behavior of a form. Leaving it while `isDirty` asks first. */
export function useFormSheet({ isDirty }: { isDirty: boolean }): FormSheet {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const isSaved = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  function saveAndClose(write: () => void): void {
    if (isSaved.current) {
      return;
    }
    runWrite(() => {
      write();
      isSaved.current = true;
      navigation.goBack();
    });
  }

  return {
    saveAndClose,
    async confirmAndDelete(text, write) {
      const labels = { confirmLabel: t('common.delete'), cancelLabel: t('common.cancel') };
      if (await dialogs.requestConfirmation({ ...text, ...labels })) {
        saveAndClose(write);
      }
    },
  };
}
