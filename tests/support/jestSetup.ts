import { setUpTests } from 'react-native-reanimated';

setUpTests();
// Reanimated starts its frame registry in a timer, which importing Testing Library would discard.
jest.runOnlyPendingTimers();

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// On Android the date picker requires its four native modules when it is imported.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

// React Native's own mock drops the listeners. This one delivers the events of `setAppState`.
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: {
    currentState: 'active',
    addEventListener: (type: string, listener: () => void) =>
      jest
        .requireActual('react-native')
        .DeviceEventEmitter.addListener(`appState:${type}`, listener),
  },
}));
