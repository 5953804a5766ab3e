import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { DraftSheet } from '@/components/board/sheets/DraftSheet';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { removeDuplicates } from '@/domain/arrays';
import { MAX_TAG_COUNT } from '@/domain/limits';
import { addTags, getCommonTags, replaceCommonTags } from '@/domain/play/tags';
import { getTags } from '@/domain/playbook/playList';
import type { Play } from '@/domain/schemas/play';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { tagsChanged } from '@/store/plays/playsSlice';

interface TagSheetProps {
  plays: Play[];
  onClose: () => void;
  onSaved?: () => void;
}

/** Edits the tags that all of `plays` have. Each play keeps its other tags. */
export function TagSheet({ plays, onClose, onSaved }: TagSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const playsById = useAppSelector((state) => state.plays);
  const libraryTags = useMemo(() => getTags(Object.values(playsById)), [playsById]);
  const savedTags = getCommonTags(plays);
  const [selectedTags, setSelectedTags] = useState(savedTags);
  const [text, setText] = useState('');
  const commonTags = addTags(selectedTags, text, libraryTags);
  const result = commonTags.ok ? replaceCommonTags(plays, commonTags.value) : commonTags;

  function toggleTag(tag: string): void {
    setSelectedTags((tags) =>
      tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag],
    );
  }

  function handleSubmit(): void {
    if (!commonTags.ok) return;
    setSelectedTags(commonTags.value);
    setText('');
  }

  function handleSave(): void {
    if (!commonTags.ok || !result.ok || commonTags.value.join() === savedTags.join()) return;
    dispatch(tagsChanged(result.value));
    onSaved?.();
  }

  return (
    <DraftSheet title="Tags" isValid={result.ok} onSave={handleSave} onClose={onClose}>
      <TextField
        label="New tag"
        placeholder="Inbound, Zone, Late game…"
        hint={`Up to ${MAX_TAG_COUNT}. The Playbook filters by tag.`}
        error={result.ok ? undefined : result.failure}
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        submitBehavior="submit"
      />
      <View className="flex-row flex-wrap gap-x-2">
        {removeDuplicates([...libraryTags, ...selectedTags]).map((tag) => (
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
