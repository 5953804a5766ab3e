import { useState, type ReactElement } from 'react';

import { FormSheet } from '@/components/shared/FormSheet';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { parseCollectionName } from '@/domain/playbook/collections';

interface CollectionNameSheetProps {
  /** Absent for a new collection. */
  savedName?: string;
  /** Called with a valid name, just before `onClose`. */
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function CollectionNameSheet({
  savedName = '',
  onSubmit,
  onClose,
}: CollectionNameSheetProps): ReactElement {
  const [text, setText] = useState(savedName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = parseCollectionName(text);

  function handleSubmit(): void {
    setHasSubmitted(true);
    if (!result.ok) return;
    onSubmit(result.value);
    onClose();
  }

  return (
    <FormSheet
      title={savedName ? 'Rename collection' : 'New collection'}
      hasUnsavedInput={text.trim() !== savedName}
      onClose={onClose}
      footer={<Button label={savedName ? 'Save' : 'Create collection'} onPress={handleSubmit} />}
    >
      <TextField
        label="Collection name"
        placeholder="Saturday’s game, Inbounds…"
        value={text}
        error={hasSubmitted && !result.ok ? result.failure : null}
        onChangeText={setText}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={handleSubmit}
      />
    </FormSheet>
  );
}
