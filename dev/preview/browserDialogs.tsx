import { createRoot } from 'react-dom/client';
import type { Dialogs } from '../../src/services/Dialogs';

export const browserDialogs: Dialogs = {
  requestConfirmation({ title, message, confirmLabel, cancelLabel }) {
    const dialog = document.body.appendChild(document.createElement('dialog'));
    const root = createRoot(dialog);
    root.render(
      <>
        <h2>{title}</h2>
        <p>{message}</p>
        <form method="dialog">
          <button value="cancel">{cancelLabel}</button>
          <button value="confirm">{confirmLabel}</button>
        </form>
      </>,
    );
    dialog.showModal();
    return new Promise(resolve => {
      dialog.onclose = () => {
        resolve(dialog.returnValue === 'confirm');
        root.unmount();
        dialog.remove();
      };
    });
  },
};
