import { useServices } from '@/hooks/useServices';

/** Returns a function that copies text and reports the outcome. `subject` starts a sentence. */
export function useCopyText(subject: string): (text: string) => Promise<void> {
  const { sharing, notifications } = useServices();
  return async function copyText(text): Promise<void> {
    try {
      await sharing.copyText(text);
      notifications.showNotice({
        kind: 'success',
        title: `${subject} copied`,
        message: 'Paste it into your team chat.',
      });
    } catch {
      notifications.showNotice({
        kind: 'error',
        title: `Can't copy the ${subject.toLowerCase()}`,
        message: 'Try again.',
      });
    }
  };
}
