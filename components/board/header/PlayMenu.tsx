import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ExportSheet } from '@/components/export/ExportSheet';
import { DeletePlaysDialog } from '@/components/playbook/DeletePlaysDialog';
import { TagSheet } from '@/components/playbook/TagSheet';
import { OptionsSheet, type SheetOption } from '@/components/shared/OptionsSheet';
import { LinkSheet } from '@/components/sharing/LinkSheet';
import { IconButton } from '@/components/ui/IconButton';
import { getItem } from '@/domain/arrays';
import { removeDrawings } from '@/domain/play/drawingEdits';
import { flipPlay } from '@/domain/play/transformPlay';
import type { Play } from '@/domain/schemas/play';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useDuplicatePlay } from '@/hooks/useDuplicatePlay';
import { selectIsDraft, selectOpenPlay } from '@/store/board/boardSelectors';
import { playbackStopped, sheetOpened } from '@/store/board/boardSlice';
import { editPlay } from '@/store/board/editThunks';
import type { AppDispatch } from '@/store/store';

function listEditOptions(play: Play, dispatch: AppDispatch): SheetOption[] {
  const { tokens } = getItem(play.scenes, 0);
  return [
    {
      icon: 'shield-outline',
      label: 'Defence',
      onPress: () => dispatch(sheetOpened({ kind: 'defence' })),
    },
    {
      icon: 'account-group-outline',
      label: 'Use a lineup',
      isDisabled: !tokens.some(({ kind }) => kind === 'OFFENCE'),
      onPress: () => dispatch(sheetOpened({ kind: 'lineup' })),
    },
    {
      icon: 'flip-horizontal',
      label: 'Flip to the other side',
      onPress: () => dispatch(editPlay(flipPlay)),
    },
    {
      icon: 'eraser',
      label: 'Clear drawings in this scene',
      onPress: () =>
        dispatch(
          editPlay((openPlay, sceneIndex) => removeDrawings(openPlay, sceneIndex, () => true)),
        ),
    },
    {
      icon: 'bookmark-plus-outline',
      label: 'Save as formation',
      isDisabled: tokens.length === 0,
      onPress: () => dispatch(sheetOpened({ kind: 'formation' })),
    },
  ];
}

/** The "⋯" button, its sheet, and the sheets that it leads to. */
export function PlayMenu(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const duplicatePlay = useDuplicatePlay();
  const [overlay, setOverlay] = useState<'options' | 'tags' | 'link' | 'export' | 'delete' | null>(
    null,
  );
  const isDraft = useAppSelector(selectIsDraft);
  // While the menu is closed, an edit does not render it.
  const openPlay = useAppSelector((state) => (overlay ? selectOpenPlay(state) : undefined));
  const closeOverlay = (): void => setOverlay(null);

  function openOptions(): void {
    dispatch(playbackStopped());
    setOverlay('options');
  }

  /** A draft is not in the library yet, and has none of these. */
  function listLibraryOptions(play: Play): SheetOption[] {
    if (isDraft) return [];
    const linkOption: SheetOption = {
      icon: 'link-variant',
      label: 'Shared link',
      onPress: () => setOverlay('link'),
    };
    return [
      { icon: 'tag-outline', label: 'Tags', onPress: () => setOverlay('tags') },
      ...(play.publicId ? [linkOption] : []),
      {
        icon: 'file-export-outline',
        label: 'Send a file',
        description: 'Picture, GIF or PDF',
        onPress: () => setOverlay('export'),
      },
      {
        icon: 'content-copy',
        label: 'Duplicate play',
        onPress: () =>
          duplicatePlay(play, (copy) => navigation.navigate('Board', { playId: copy.id })),
      },
      {
        icon: 'trash-can-outline',
        label: 'Delete play',
        isDestructive: true,
        onPress: () => setOverlay('delete'),
      },
    ];
  }

  return (
    <>
      <IconButton icon="dots-horizontal" label="Play options" onPress={openOptions} />
      {openPlay && (
        <>
          <OptionsSheet
            isOpen={overlay === 'options'}
            title={openPlay.name}
            options={[...listEditOptions(openPlay, dispatch), ...listLibraryOptions(openPlay)]}
            onClose={closeOverlay}
          />
          {overlay === 'link' && (
            <LinkSheet subject={{ kind: 'play', id: openPlay.id }} onClose={closeOverlay} />
          )}
          {overlay === 'export' && (
            <ExportSheet
              plays={[openPlay]}
              title={openPlay.name}
              initialFormat="picture"
              onClose={closeOverlay}
            />
          )}
          {overlay === 'tags' && <TagSheet plays={[openPlay]} onClose={closeOverlay} />}
          {overlay === 'delete' && (
            <DeletePlaysDialog
              plays={[openPlay]}
              onClose={closeOverlay}
              onDeleted={navigation.goBack}
            />
          )}
        </>
      )}
    </>
  );
}
