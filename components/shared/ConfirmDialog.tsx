import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { Button } from '@/components/ui/Button';
import { ModalOverlay } from '@/components/ui/ModalOverlay';
import { Text } from '@/components/ui/Text';
import { SCREEN_PADDING } from '@/constants/layout';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  /** Shows progress on the confirm button, and blocks every way to dismiss the dialog. */
  isLoading?: boolean;
  secondaryAction?: { label: string; onPress: () => void; isDestructive?: boolean };
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading = false,
  secondaryAction,
}: ConfirmDialogProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;

  function handleClose(): void {
    if (!isLoading) onCancel();
  }

  const confirmButton = (
    <Button
      label={confirmLabel}
      variant={isDestructive ? 'danger' : 'primary'}
      isLoading={isLoading}
      onPress={onConfirm}
      className="grow"
    />
  );
  const cancelButton = (
    <Button
      label={cancelLabel}
      variant={secondaryAction ? 'text' : 'secondary'}
      isDisabled={isLoading}
      onPress={onCancel}
      className="grow"
    />
  );

  return (
    <ModalOverlay onClose={handleClose}>
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View role="alertdialog" className="w-full max-w-dialog shrink rounded-sheet bg-card">
          <ScrollView
            alwaysBounceVertical={false}
            className="grow-0"
            contentContainerClassName="gap-2 p-5"
          >
            <Text role="heading" variant="heading-md">
              {title}
            </Text>
            <Text variant="body" colour="foreground-secondary" className="mb-3">
              {message}
            </Text>
            {secondaryAction ? (
              <>
                {confirmButton}
                <Button
                  label={secondaryAction.label}
                  variant={secondaryAction.isDestructive ? 'danger-secondary' : 'secondary'}
                  isDisabled={isLoading}
                  onPress={secondaryAction.onPress}
                />
                {cancelButton}
              </>
            ) : (
              <ButtonRow>
                {cancelButton}
                {confirmButton}
              </ButtonRow>
            )}
          </ScrollView>
        </View>
      </View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    padding: SCREEN_PADDING,
    pointerEvents: 'box-none',
  },
});
