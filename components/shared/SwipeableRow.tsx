import {
  useCallback,
  useEffect,
  useRef,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';

export interface RowAction<Item> {
  /** The name of its accessibility action. */
  name: string;
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: (item: Item) => void;
}

interface SwipeableRowProps<Item> {
  item: Item;
  actions: readonly RowAction<Item>[];
  /** Whether this is the one row of its list that shows its actions. */
  isOpen: boolean;
  setOpenId: Dispatch<SetStateAction<string | null>>;
  children: ReactNode;
}

/** In points. */
const ACTION_WIDTH = 84;

/** Returns the props that offer `actions` to screen readers, whose users cannot swipe a row. */
export function getAccessibilityActionProps<Item>(
  actions: readonly RowAction<Item>[],
  item: Item,
): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.onPress(item),
  };
}

/** A card that a swipe to the left moves aside to show `actions`. */
export function SwipeableRow<Item extends { id: string }>({
  item,
  actions,
  isOpen,
  setOpenId,
  children,
}: SwipeableRowProps<Item>): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    if (!isOpen) return undefined;
    const swipeable = swipeableRef.current;
    return (): void => swipeable?.close();
  }, [isOpen]);

  const handleOpen = useCallback(() => setOpenId(item.id), [item.id, setOpenId]);
  const handleClose = useCallback(
    () => setOpenId((openId) => (openId === item.id ? null : openId)),
    [item.id, setOpenId],
  );

  function renderAction(action: RowAction<Item>): ReactElement {
    return (
      <Pressable
        key={action.name}
        role="button"
        aria-label={action.label}
        onPress={() => {
          setOpenId(null);
          action.onPress(item);
        }}
        className={`flex-1 items-center justify-center gap-0.5 active:opacity-60 ${action.isDestructive ? 'bg-danger' : 'bg-brand'}`}
      >
        <Icon name={action.icon} colour="card" />
        <Text
          variant="footnote"
          weight="semibold"
          colour="card"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {action.label}
        </Text>
      </Pressable>
    );
  }

  return (
    <View className="overflow-hidden rounded-card">
      <Swipeable
        ref={swipeableRef}
        enabled={actions.length > 0}
        overshootRight={false}
        onSwipeableOpenStartDrag={handleOpen}
        onSwipeableClose={handleClose}
        renderRightActions={() => (
          <View className="flex-row" style={{ width: actions.length * ACTION_WIDTH }}>
            {isOpen && actions.map(renderAction)}
          </View>
        )}
      >
        {children}
      </Swipeable>
    </View>
  );
}
