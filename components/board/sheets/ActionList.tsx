import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { ReorderableList } from '@/components/shared/reorderableList/ReorderableList';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ToggleGroup } from '@/components/ui/ToggleGroup';
import { getResolvedScene } from '@/domain/actions/resolvePlay';
import type { ResolvedAction } from '@/domain/actions/resolveScene';
import { getItem } from '@/domain/arrays';
import { describeAction, describeBlockedReason } from '@/domain/captions/actionCaption';
import { getOrderLetter } from '@/domain/diagram/orderLetters';
import { scheduleActions } from '@/domain/motion/scheduleActions';
import { moveAction, setActionTiming } from '@/domain/play/drawingEdits';
import type { Action, Play } from '@/domain/schemas/play';
import { useAppDispatch } from '@/hooks/storeHooks';
import { editPlay } from '@/store/board/editThunks';

const TIMING_OPTIONS: { value: Action['timing']; label: string }[] = [
  { value: 'AUTO', label: 'Auto' },
  { value: 'WITH_PREVIOUS', label: 'With previous' },
  { value: 'AFTER_PREVIOUS', label: 'After previous' },
];

interface ActionRow {
  drawingId: string;
  letter: string;
  caption: string;
  action: ResolvedAction;
  /** When the action runs, in percent of the scene's duration. Undefined if it is blocked. */
  span: { start: number; length: number } | undefined;
}

function listActionRows(play: Play, sceneIndex: number): ActionRow[] {
  const resolved = getResolvedScene(play, sceneIndex);
  const schedule = scheduleActions(resolved);
  const percentPerMs = 100 / Math.max(...schedule.map(({ endMs }) => endMs));
  return resolved.actions.map((action, index) => {
    const times = schedule.find((scheduled) => scheduled.action === action);
    return {
      drawingId: getItem(getItem(play.scenes, sceneIndex).drawings, action.drawingIndex).id,
      letter: getOrderLetter(index),
      caption: describeAction(play, sceneIndex, action.drawingIndex),
      action,
      span: times && {
        start: times.startMs * percentPerMs,
        length: (times.endMs - times.startMs) * percentPerMs,
      },
    };
  });
}

interface ActionSummaryProps {
  row: ActionRow;
  isExpanded: boolean;
  onPress: () => void;
}

function ActionSummary({ row, isExpanded, onPress }: ActionSummaryProps): ReactElement {
  const { letter, caption, action, span } = row;
  const manualTiming = TIMING_OPTIONS.find(
    ({ value }) => value === action.timing && value !== 'AUTO',
  );
  const detail = action.isBlocked ? describeBlockedReason(action) : manualTiming?.label;
  return (
    <Pressable
      role="button"
      aria-label={caption}
      aria-valuetext={detail}
      aria-expanded={isExpanded}
      accessibilityHint="Shows its timing"
      onPress={onPress}
      className="min-h-11 flex-1 flex-row items-center gap-2.5 py-1.5 pl-3 active:opacity-60"
    >
      <View
        className={`h-5 min-w-5 items-center justify-center rounded-md ${action.isBlocked ? 'bg-warning' : 'bg-foreground'}`}
      >
        <Text variant="footnote" weight="bold" colour="card" allowFontScaling={false}>
          {letter}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label" weight="medium">
          {caption}
        </Text>
        {span && (
          <View className="h-[5px] rounded-full bg-control">
            <View
              className="absolute h-full rounded-full bg-brand"
              style={{ left: `${span.start}%`, width: `${span.length}%` }}
            />
          </View>
        )}
        {detail && (action.isBlocked || !isExpanded) ? (
          <Text variant="footnote" colour={action.isBlocked ? 'warning' : 'foreground-secondary'}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

/** The scene's actions in order, each with the time at which it runs. */
export function ActionList({ play, sceneIndex }: { play: Play; sceneIndex: number }): ReactElement {
  const dispatch = useAppDispatch();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const rows = listActionRows(play, sceneIndex);

  function renderRow(row: ActionRow, index: number, dragHandle: ReactElement): ReactElement {
    const { drawingId, action } = row;
    const isExpanded = drawingId === expandedId;
    return (
      <View
        className={`border-divider ${index > 0 ? 'border-t' : ''} ${isExpanded ? 'bg-background' : 'bg-card'}`}
      >
        <View className="flex-row">
          <ActionSummary
            row={row}
            isExpanded={isExpanded}
            onPress={() => setExpandedId(isExpanded ? null : drawingId)}
          />
          {dragHandle}
        </View>
        {isExpanded && (
          <ToggleGroup
            label="Timing"
            options={TIMING_OPTIONS}
            value={action.timing}
            onChange={(timing) =>
              dispatch(
                editPlay((openPlay) => setActionTiming(openPlay, sceneIndex, drawingId, timing)),
              )
            }
            className="mx-3 mb-2"
          />
        )}
      </View>
    );
  }

  if (rows.length === 0) {
    return (
      <Text colour="foreground-secondary">No actions yet. Drag from a player to add one.</Text>
    );
  }
  return (
    <Card>
      <ReorderableList
        items={rows}
        getKey={({ drawingId }) => drawingId}
        getLabel={({ caption }) => caption}
        renderItem={renderRow}
        onReorder={(fromIndex, toIndex) =>
          dispatch(editPlay((openPlay) => moveAction(openPlay, sceneIndex, fromIndex, toIndex)))
        }
      />
    </Card>
  );
}
