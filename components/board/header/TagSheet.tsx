import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { DraftSheet } from '@/components/board/DraftSheet';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { MAX_TAG_COUNT } from '@/domain/limits';
import { addTags } from '@/domain/play/tags';
import { getTags } from '@/domain/playbook/playList';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { editPlay } from '@/store/board/editThunks';

interface TagSheetProps {
  savedTags: string[];
  onClose: () => void;
}

export function TagSheet({ savedTags, onClose }: TagSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const plays = useAppSelector((state) => state.plays);
  const libraryTags = useMemo(() => getTags(Object.values(plays)), [plays]);
  const [selectedTags, setSelectedTags] = useState(savedTags);
  const [text, setText] = useState('');
  const result = addTags(selectedTags, text, libraryTags);

  function toggleTag(tag: string): void {
    setSelectedTags((tags) =>
      tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag],
    );
  }

  function handleSubmit(): void {
    if (!result.ok) return;
    setSelectedTags(result.tags);
    setText('');
  }

  function handleSave(): void {
    if (!result.ok || result.tags.join() === savedTags.join()) return;
    dispatch(editPlay((play) => ({ ...play, tags: result.tags })));
  }

  return (
    <DraftSheet title="Tags" isValid={result.ok} onSave={handleSave} onClose={onClose}>
      <TextField
        label="New tag"
        placeholder="Inbound, Zone, Late game…"
        hint={`Up to ${MAX_TAG_COUNT}. The Playbook filters by tag.`}
        error={result.ok ? undefined : result.message}
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        submitBehavior="submit"
      />
      <View className="flex-row flex-wrap gap-x-2">
        {[...new Set([...libraryTags, ...selectedTags])].map((tag) => (
          <Chip
            key={tag}
            label={tag}
            icon={selectedTags.includes(tag) ? 'check' : 'plus'}
            isSelected={selectedTags.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </View>
    </DraftSheet>
  );
}
