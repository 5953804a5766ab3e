import { renderAsync } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';

import { ReorderableList } from '@/components/shared/reorderableList/ReorderableList';
import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { ServicesContext } from '@/hooks/useServices';
import { runAccessibilityAction } from '@/tests/support/appActions';
import { dragRow } from '@/tests/support/reorderActions';

async function renderList() {
  const onReorder = jest.fn();
  await renderAsync(
    <ServicesContext value={createFakeServices()}>
      <GestureHandlerRootView>
        <ReorderableList
          items={['Horns', 'Flex', 'Box', 'Spain']}
          getKey={(name) => name}
          getLabel={(name) => name}
          renderItem={(_name, _index, dragHandle) => dragHandle}
          onReorder={onReorder}
        />
      </GestureHandlerRootView>
    </ServicesContext>,
  );
  return onReorder;
}

describe('a reorderable list', () => {
  it.each([
    { rowCount: 0.6, toIndex: 2 },
    { rowCount: -1, toIndex: 0 },
    { rowCount: 9, toIndex: 3 },
  ])('moves index 1 to $toIndex on a drag of $rowCount rows', async ({ rowCount, toIndex }) => {
    const onReorder = await renderList();

    await dragRow('Flex', rowCount);

    expect(onReorder).toHaveBeenCalledWith(1, toIndex);
  });

  it('keeps the order after a drag of less than half a row', async () => {
    const onReorder = await renderList();

    await dragRow('Flex', 0.4);

    expect(onReorder).not.toHaveBeenCalled();
  });

  it('keeps the order after a cancelled drag', async () => {
    const onReorder = await renderList();

    await dragRow('Flex', 2, State.CANCELLED);

    expect(onReorder).not.toHaveBeenCalled();
  });

  it.each([
    ['moveUp', 0],
    ['moveDown', 2],
  ])('reorders by the accessibility action %s', async (actionName, toIndex) => {
    const onReorder = await renderList();

    await runAccessibilityAction('Reorder Flex', actionName);

    expect(onReorder).toHaveBeenCalledWith(1, toIndex);
  });

  it('does not move the first row up', async () => {
    const onReorder = await renderList();

    await runAccessibilityAction('Reorder Horns', 'moveUp');

    expect(onReorder).not.toHaveBeenCalled();
  });
});
