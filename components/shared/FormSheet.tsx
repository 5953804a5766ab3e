import { useState, type ReactElement, type ReactNode } from 'react';

import { BottomSheet } from './BottomSheet';
import { DiscardChangesDialog } from './DiscardChangesDialog';

interface FormSheetProps {
  title: string;
  /** While it is true, closing the sheet asks first. */
  hasUnsavedInput: boolean;
  onClose: () => void;
  children: ReactNode;
  footer: ReactNode;
}

/** A sheet that holds a form. It is open for as long as it is mounted. */
export function FormSheet({
  hasUnsavedInput,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <BottomSheet
        isOpen
        onClose={hasUnsavedInput ? (): void => setIsConfirming(true) : onClose}
        {...sheetProps}
      />
      <DiscardChangesDialog
        isOpen={isConfirming}
        onDiscard={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
