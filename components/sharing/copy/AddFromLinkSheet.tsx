import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/shared/BottomSheet';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { findLinkAddress } from '@/domain/sharing/linkAddress';

const NO_LINK_MESSAGE =
  "There's no Pindown link in this. A link ends in /p/ or /c/ and ten letters or digits.";

/** Takes a pasted link or message, and opens what it links to. It is open while it is mounted. */
export function AddFromLinkSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [rejectedText, setRejectedText] = useState<string | null>(null);

  function openLink(): void {
    const address = findLinkAddress(text);
    if (address) {
      onClose();
      navigation.navigate('SaveCopy', address);
    } else {
      setRejectedText(text);
    }
  }

  return (
    <BottomSheet
      isOpen
      title="Add from a link"
      onClose={onClose}
      footer={<Button label="Open link" onPress={openLink} />}
    >
      <TextField
        label="Link or message"
        hint="Paste the link to a play or collection, or the whole message that it came in."
        error={text === rejectedText ? NO_LINK_MESSAGE : null}
        value={text}
        onChangeText={setText}
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
      />
    </BottomSheet>
  );
}
