import type { ReactElement } from 'react';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { ListItem } from '@/components/shared/ListItem';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';

/** In points. With a fixed height, the button below the field stays above the keyboard. */
const INPUT_HEIGHT = 200;

interface RosterInputProps {
  text: string;
  error: string | null;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function RosterInput({
  text,
  error,
  onChangeText,
  onSubmit,
}: RosterInputProps): ReactElement {
  return (
    <ScreenScrollView hasBottomInset>
      <TextField
        label="One player a line"
        placeholder={'#7 Sam Lee PG\nAna Silva, 12\nJo Park'}
        value={text}
        error={error}
        onChangeText={onChangeText}
        multiline
        autoCapitalize="words"
        autoCorrect={false}
        style={{ height: INPUT_HEIGHT }}
      />
      <Button label="Preview players" onPress={onSubmit} className="my-1" />
      <SectionTitle title="What you can paste" />
      <Card hasDividers>
        <ListItem
          icon="message-text-outline"
          title="A chat message or a note"
          subtitle="Number, name and position in any order. A name alone is enough to start."
        />
        <ListItem
          icon="table"
          title="Spreadsheet cells"
          subtitle="With or without headings. Other columns are ignored."
        />
      </Card>
    </ScreenScrollView>
  );
}
