import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { FormSheet } from '@/components/shared/FormSheet';
import { Button } from '@/components/ui/Button';
import { useAppDispatch } from '@/hooks/storeHooks';
import { flushAutosave } from '@/store/persistence/autosave';

interface DraftSheetProps {
  title: string;
  isValid: boolean;
  /** Called only while the draft is valid: just before `onClose`, and on leaving the app. */
  onSave: () => void;
  onClose: () => void;
  /** Shown beside Done. */
  destructiveAction?: { label: string; isDisabled?: boolean; onPress: () => void };
  children: ReactNode;
}

/** A form that, like the rest of the Board, saves however it is left. */
export function DraftSheet({
  title,
  isValid,
  onSave,
  onClose,
  destructiveAction,
  children,
}: DraftSheetProps): ReactElement {
  const dispatch = useAppDispatch();

  // The system can end an app that is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' || !isValid) return;
      onSave();
      void dispatch(flushAutosave());
    });
    return (): void => subscription.remove();
  }, [dispatch, isValid, onSave]);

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
          {destructiveAction && (
            <Button {...destructiveAction} variant="danger-secondary" className="grow" />
          )}
          <Button label="Done" className="grow-[2]" isDisabled={!isValid} onPress={handleClose} />
        </ButtonRow>
      }
    >
      {children}
    </FormSheet>
  );
}
