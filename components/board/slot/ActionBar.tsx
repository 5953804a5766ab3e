import { memo, type ReactElement, useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { ARROW_LEGEND, isArrowType } from '@/domain/actions/drawingTypes';
import { getResolvedScene } from '@/domain/actions/resolvePlay';
import { findAction, type ResolvedAction } from '@/domain/actions/resolveScene';
import { areTeammates } from '@/domain/actions/sceneState';
import { getOptionalItem, getItem } from '@/domain/arrays';
import { describeAction, describeBlockedReason } from '@/domain/captions/actionCaption';
import { getPlayerName } from '@/domain/captions/caption';
import { setScreenTarget } from '@/domain/play/drawingEdits';
import type { Drawing, Play, Token } from '@/domain/schemas/play';
import { type ArrowChoice, listArrowChoices } from '@/domain/tools/arrowChoices';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { drawingSelected, sheetOpened } from '@/store/board/boardSlice';
import { editPlay } from '@/store/board/editThunks';
import {
  chooseArrowType,
  createArrowContext,
  deleteSelectedDrawing,
} from '@/store/board/selectionThunks';

import { ChipBar } from './ChipBar';

const SHAPE_LABELS = { FREEHAND: 'Freehand line', RECT: 'Rectangle', CIRCLE: 'Circle' };

function getChoiceLabel(choice: ArrowChoice): string {
  return ARROW_LEGEND.find(({ type }) => type === choice)?.label ?? 'Sketch';
}

function describeStaticDrawing({ type, text }: Drawing): string {
  if (isArrowType(type)) return 'A sketch: it moves nobody';
  return type === 'TEXT' ? `“${text}”` : SHAPE_LABELS[type];
}

function listTeammates({ before: { tokens }, actorIndex }: ResolvedAction): Token[] {
  return tokens.filter((token) => areTeammates(getItem(tokens, actorIndex), token));
}

/** A compact bar leaves out Deselect, which a tap on open floor also does. */
const DrawingButtons = memo(function DrawingButtons({
  isCompact,
}: {
  isCompact: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <>
      <IconButton
        icon="tune-variant"
        iconSize={22}
        label="Edit drawing"
        colour="foreground-secondary"
        onPress={() => dispatch(sheetOpened({ kind: 'drawing' }))}
      />
      <IconButton
        icon="trash-can-outline"
        iconSize={22}
        label="Delete drawing"
        colour="danger"
        onPress={() => dispatch(deleteSelectedDrawing())}
      />
      {!isCompact && (
        <IconButton
          icon="close"
          iconSize={22}
          label="Deselect"
          colour="foreground-secondary"
          onPress={() => dispatch(drawingSelected(null))}
        />
      )}
    </>
  );
});

interface ActionBarProps {
  play: Play;
  sceneIndex: number;
  drawing: Drawing;
  isCompact: boolean;
}

/** Describes what the selected drawing does, and offers what else an arrow's drag could mean. */
export function ActionBar({ play, sceneIndex, drawing, isCompact }: ActionBarProps): ReactElement {
  const dispatch = useAppDispatch();
  const drag = useAppSelector((state) => state.board.selection?.drag);
  const [retargetedScreenId, setRetargetedScreenId] = useState<string | null>(null);
  const { drawings, tokens } = getItem(play.scenes, sceneIndex);
  const drawingIndex = drawings.indexOf(drawing);
  const action = findAction(getResolvedScene(play, sceneIndex), drawingIndex);
  const isChoosingTarget = action !== undefined && retargetedScreenId === drawing.id;
  const target = getOptionalItem(tokens, action?.targetIndex);

  function getTitle(): string {
    if (!action) return describeStaticDrawing(drawing);
    if (action.isBlocked) return describeBlockedReason(action);
    return describeAction(play, sceneIndex, drawingIndex);
  }

  function chooseTarget(targetId: string): void {
    setRetargetedScreenId(null);
    dispatch(editPlay((openPlay) => setScreenTarget(openPlay, sceneIndex, drawing.id, targetId)));
  }

  function renderTargetChips(screen: ResolvedAction): ReactElement[] {
    return listTeammates(screen).map((teammate) => (
      <Chip
        key={teammate.id}
        label={`For ${getPlayerName(teammate)}`}
        isSelected={teammate === target}
        onPress={() => chooseTarget(teammate.id)}
      />
    ));
  }

  function renderTypeChips(): ReactElement[] {
    const choices =
      drag?.choices ?? listArrowChoices(createArrowContext(play, sceneIndex), drawingIndex);
    const currentChoice = drag?.currentChoice ?? choices[0];
    const chips = choices.map((choice, index) => (
      <Chip
        key={index}
        label={getChoiceLabel(choice)}
        isSelected={choice === currentChoice}
        onPress={() => choice !== currentChoice && dispatch(chooseArrowType(choice))}
      />
    ));
    if (action?.type !== 'SCREEN' || listTeammates(action).length === 0) return chips;
    return [
      ...chips,
      <Chip
        key="target"
        icon="account-switch-outline"
        label={`For ${target ? getPlayerName(target) : 'whom?'}`}
        accessibilityLabel="Change who the screen is for"
        onPress={() => setRetargetedScreenId(drawing.id)}
      />,
    ];
  }

  return (
    <ChipBar
      title={getTitle()}
      isWarning={action?.isBlocked}
      isCompact={isCompact}
      rowKey={isChoosingTarget || (drag?.stroke ?? drawing.id)}
      buttons={<DrawingButtons isCompact={isCompact} />}
    >
      {isChoosingTarget ? renderTargetChips(action) : renderTypeChips()}
    </ChipBar>
  );
}
