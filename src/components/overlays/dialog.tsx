import {AppModal} from './app-modal';
import {DialogPanel, type DialogPanelProps} from './dialog-panel';

/** A centred dialog, open while mounted. For a question, use `useConfirm`. */
export function Dialog({
  onClose,
  ...panelProps
}: DialogPanelProps & {onClose(): void}) {
  return (
    <AppModal label={panelProps.title} onClose={onClose}>
      <DialogPanel {...panelProps} />
    </AppModal>
  );
}
