import { useState, type ReactElement } from 'react';

import { FormSheet } from '@/components/shared/FormSheet';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { TextField } from '@/components/ui/TextField';
import { formatBackupCode, parseBackupCode } from '@/domain/backup/backupCode';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import { describeBackupFailure } from '@/store/backup/backupFailure';
import { downloadBackup, type CloudBackup } from '@/store/backup/downloadBackup';

interface RestoreCodeSheetProps {
  currentCode: string | null;
  onDownloaded: (backup: CloudBackup) => void;
  onClose: () => void;
}

export function RestoreCodeSheet({
  currentCode,
  onDownloaded,
  onClose,
}: RestoreCodeSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [isDownloading, setIsDownloading] = useState(false);
  const [progress, setProgress] = useState(0);
  const currentCodeText = currentCode === null ? null : formatBackupCode(currentCode);

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  async function handleSubmit(): Promise<void> {
    if (isDownloading) return;
    const parsed = parseBackupCode(text);
    setError(parsed.ok ? null : parsed.failure.message);
    if (!parsed.ok) return;

    setProgress(0);
    setIsDownloading(true);
    const releaseScreen = device.keepScreenAwake();
    const result = await dispatch(downloadBackup(parsed.value, setProgress));
    releaseScreen();
    setIsDownloading(false);
    if (!result.ok) setError(describeBackupFailure(result.failure));
    else if (!result.value.content.ok) {
      setError(describeBackupFailure(result.value.content.failure));
    } else onDownloaded(result.value);
  }

  return (
    <FormSheet
      title="Restore from backup"
      hasUnsavedInput={text.trim() !== '' && text !== currentCodeText}
      onClose={onClose}
      footer={
        <Button label="Find backup" isLoading={isDownloading} onPress={() => void handleSubmit()} />
      }
    >
      <TextField
        label="Backup code"
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={() => void handleSubmit()}
        error={error}
        hint="It is in Settings on the phone that made the backup. Nothing changes here until you confirm."
        placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="go"
      />
      {isDownloading && <ProgressBar label="Downloading" fraction={progress} />}
      {currentCodeText !== null && text === '' && (
        <Button
          label="Use this phone's code"
          icon="key-outline"
          variant="secondary"
          onPress={() => handleChangeText(currentCodeText)}
        />
      )}
    </FormSheet>
  );
}
