import { act, renderHook } from '@testing-library/react-native';

import { useImmediateValue } from '@/components/ui/useImmediateValue';

function renderAfterTwoKeystrokes() {
  const hook = renderHook((value) => useImmediateValue(value, jest.fn()), { initialProps: '' });
  for (const text of ['S', 'Sa']) act(() => hook.result.current[1](text));
  return { deliverValue: hook.rerender, getShownValue: () => hook.result.current[0] };
}

describe('useImmediateValue', () => {
  it('keeps the latest input when an earlier one arrives late', () => {
    const { deliverValue, getShownValue } = renderAfterTwoKeystrokes();

    deliverValue('S');

    expect(getShownValue()).toBe('Sa');
  });

  it('shows a value that its owner sets', () => {
    const { deliverValue, getShownValue } = renderAfterTwoKeystrokes();

    deliverValue('Maya');

    expect(getShownValue()).toBe('Maya');
  });
});
