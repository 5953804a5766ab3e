import type { ReactElement } from 'react';
import { AccessibilityInfo, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/Icon';

interface DragHandleProps {
  /** The name of the row. */
  label: string;
  index: number;
  rowCount: number;
  gesture: PanGesture;
  onMove: (toIndex: number) => void;
}

/** Moves its row by a drag, or by a screen reader's actions. */
export function DragHandle({
  label,
  index,
  rowCount,
  gesture,
  onMove,
}: DragHandleProps): ReactElement {
  const moves = [
    { name: 'moveUp', label: 'Move up', toIndex: index - 1 },
    { name: 'moveDown', label: 'Move down', toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < rowCount);

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    const move = moves.find(({ name }) => name === event.nativeEvent.actionName);
    if (!move) return;
    onMove(move.toIndex);
    AccessibilityInfo.announceForAccessibility(`Moved to ${move.toIndex + 1} of ${rowCount}`);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={`Reorder ${label}`}
        aria-valuetext={`${index + 1} of ${rowCount}`}
        accessibilityActions={moves.map((move) => ({ name: move.name, label: move.label }))}
        onAccessibilityAction={handleAccessibilityAction}
        collapsable={false}
        className="min-h-11 w-11 items-center justify-center self-stretch"
      >
        <Icon name="drag-horizontal-variant" colour="foreground-secondary" />
      </View>
    </GestureDetector>
  );
}
