import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DeletePlaysDialog } from '@/components/playbook/DeletePlaysDialog';
import { TagSheet } from '@/components/playbook/TagSheet';
import { OptionsSheet, type SheetOption } from '@/components/shared/OptionsSheet';
import { LinkSheet } from '@/components/sharing/LinkSheet';
import { IconButton } from '@/components/ui/IconButton';
import { removeDrawings } from '@/domain/play/drawingEdits';
import { flipPlay } from '@/domain/play/transformPlay';
import type { Play } from '@/domain/schemas/play';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useDuplicatePlay } from '@/hooks/useDuplicatePlay';
import { usePdfExport } from '@/hooks/usePdfExport';
import { playbackStopped } from '@/store/board/boardSlice';
import { editPlay } from '@/store/board/editThunks';

/** The "⋯" button, its sheet, and the sheets that it leads to. */
export function PlayMenu({ play }: { play: Play }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const duplicatePlay = useDuplicatePlay();
  const { exportPdf, isExporting } = usePdfExport();
  const [overlay, setOverlay] = useState<'options' | 'tags' | 'link' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  function openOptions(): void {
    dispatch(playbackStopped());
    setOverlay('options');
  }

  const linkOption: SheetOption = {
    icon: 'link-variant',
    label: 'Shared link',
    onPress: () => setOverlay('link'),
  };
  const options: SheetOption[] = [
    { icon: 'tag-outline', label: 'Tags', onPress: () => setOverlay('tags') },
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
    ...(play.publicId ? [linkOption] : []),
    { icon: 'file-pdf-box', label: 'Export PDF', onPress: () => exportPdf([play], play.name) },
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

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Play options"
        isLoading={isExporting}
        onPress={openOptions}
      />
      <OptionsSheet
        isOpen={overlay === 'options'}
        title={play.name}
        options={options}
        onClose={closeOverlay}
      />
      {overlay === 'tags' && <TagSheet plays={[play]} onClose={closeOverlay} />}
      <LinkSheet playId={play.id} isOpen={overlay === 'link'} onClose={closeOverlay} />
      {overlay === 'delete' && (
        <DeletePlaysDialog plays={[play]} onClose={closeOverlay} onDeleted={navigation.goBack} />
      )}
    </>
  );
}
