import type { ReactElement, ReactNode } from 'react';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { FormSheet } from '@/components/shared/FormSheet';
import { Button } from '@/components/ui/Button';

interface DraftSheetProps {
  title: string;
  isValid: boolean;
  /** Called only while the draft is valid, just before `onClose`. */
  onSave: () => void;
  onClose: () => void;
  /** Shown beside Done. */
  secondaryButton?: ReactNode;
  children: ReactNode;
}

/** A form that, like the rest of the Board, saves however it is closed. */
export function DraftSheet({
  title,
  isValid,
  onSave,
  onClose,
  secondaryButton,
  children,
}: DraftSheetProps): ReactElement {
  function handleClose(): void {
    if (isValid) onSave();
    onClose();
  }

  return (
    <FormSheet
      title={title}
      hasUnsavedInput={!isValid}
      onClose={handleClose}
      footer={
        <ButtonRow>
          {secondaryButton}
          <Button label="Done" className="grow-[2]" isDisabled={!isValid} onPress={handleClose} />
        </ButtonRow>
      }
    >
      {children}
    </FormSheet>
  );
}
