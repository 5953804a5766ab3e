import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, type AppStateStatus } from 'react-native';

import type { TabParamList } from '@/app/navigation/routes';

/** The Paywall's purchase button, with the default price of `FakeBilling`. */
export const BUY_LABEL = 'Buy Pro · £9.99';

/** Runs the timers and promises that are due within `durationMs`. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(screen.getByRole(role, { name }));
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

export async function runAccessibilityAction(buttonName: string, actionName: string) {
  await fireEventAsync(screen.getByRole('button', { name: buttonName }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
}

export async function openTab(tabName: keyof TabParamList) {
  await userEvent.press(screen.getByTestId(`tab-${tabName}`));
}

export async function setAppState(appState: AppStateStatus) {
  await act(async () => DeviceEventEmitter.emit('appState:change', appState));
}

/** Has no effect under the iOS preset. */
export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
