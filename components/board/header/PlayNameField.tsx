import { type ReactElement, useState } from 'react';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import { fontFamilies } from '@/constants/theme';
import { MAX_PLAY_NAME_LENGTH } from '@/domain/limits';
import { normalizeLine } from '@/domain/text';
import { useAppDispatch } from '@/hooks/storeHooks';
import { editPlay } from '@/store/board/editThunks';

/** Saves on each keystroke, so that leaving the Board with the keyboard open loses nothing. */
function PlayNameInput({ name, onFinish }: { name: string; onFinish: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const [originalName] = useState(name);
  const [text, setText] = useState(name);
  const isTooLong = normalizeLine(text).length > MAX_PLAY_NAME_LENGTH;

  function handleChangeText(nextText: string): void {
    setText(nextText);
    const nextName = normalizeLine(nextText) || originalName;
    if (nextName === name || nextName.length > MAX_PLAY_NAME_LENGTH) return;
    dispatch(
      editPlay((play) => ({ ...play, name: nextName }), { mergeKey: `rename ${originalName}` }),
    );
  }

  return (
    <>
      <TextInput
        aria-label="Play name"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        value={text}
        onChangeText={handleChangeText}
        onBlur={isTooLong ? undefined : onFinish}
        className={`h-11 rounded-control border bg-card px-2 py-0 ${isTooLong ? 'border-danger' : 'border-brand'}`}
        style={{ fontFamily: fontFamilies.semibold }}
      />
      {isTooLong && (
        <Text
          role="alert"
          variant="footnote"
          colour="danger"
        >{`Use up to ${MAX_PLAY_NAME_LENGTH} characters`}</Text>
      )}
    </>
  );
}

export function PlayNameField({ name }: { name: string }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing) return <PlayNameInput name={name} onFinish={() => setIsEditing(false)} />;
  return (
    <Pressable
      role="button"
      aria-label={`Rename ${name}`}
      onPress={() => setIsEditing(true)}
      className="h-11 justify-center active:opacity-60"
    >
      <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {name}
      </Text>
    </Pressable>
  );
}
