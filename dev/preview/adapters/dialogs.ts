import type { ConfirmationOptions, Dialogs } from '@food-journal/mobile/dependencies/dialogs.ts';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

function createDialog(options: ConfirmationOptions): HTMLDialogElement {
  const form = createElement('form', { method: 'dialog' });
  form.append(
    createElement('h2', { textContent: options.title }),
    createElement('p', { textContent: options.message }),
    createElement('button', { textContent: options.cancelLabel }),
    createElement('button', {
      textContent: options.confirmLabel,
      value: 'confirm',
      className: options.isDestructive ? 'destructive' : '',
    }),
  );
  const dialog = createElement('dialog', { role: 'alertdialog', ariaLabel: options.title });
  dialog.append(form);
  return dialog;
}

/** Stands in for the system alert; public/preview.css has its styles. */
export const dialogs: Dialogs = {
  requestConfirmation(options) {
    const dialog = document.body.appendChild(createDialog(options));
    dialog.showModal();
    return new Promise((resolve) => {
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve(dialog.returnValue === 'confirm');
      });
    });
  },
};
