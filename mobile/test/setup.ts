import axios from 'axios';
import { adapter, network } from './network';
import { disk, keystore } from './phoneStorage';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('./phoneStorage').asyncStorage,
);
jest.mock('expo-secure-store', () => jest.requireActual('./phoneStorage').secureStore);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  dismiss: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  dismiss: jest.fn(),
}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({ dismiss: jest.fn() }),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({ dismiss: jest.fn() }),
);

// Nothing has a size here, and a list without one draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 740 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 740 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 180, height: 300 }),
}));

axios.defaults.adapter = adapter;

beforeEach(() => {
  disk.clear();
  keystore.clear();
  network.requests = [];
  network.answer = () => 'no signal';
});
