// Jest has no native side, so these libraries run on their own mocks.

import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK: 'after first unlock',
    getItemAsync: jest.fn(async name => keychain.get(name) ?? null),
    setItemAsync: jest.fn(async (name, value) => void keychain.set(name, value)),
    deleteItemAsync: jest.fn(async name => void keychain.delete(name)),
  };
});

jest.mock('expo-image-manipulator', () => {
  const { Directory, File, Paths } = require('expo-file-system');
  async function saveAsync({ format }) {
    const folder = new Directory(Paths.cache, 'ImageManipulator');
    folder.create({ idempotent: true });
    const file = new File(folder, `${crypto.randomUUID()}.${format}`);
    file.write('a picture');
    return { uri: file.uri };
  }
  const manipulate = jest.fn(() => ({
    resize: jest.fn(),
    release() {},
    renderAsync: async () => ({ saveAsync, release() {} }),
  }));
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
});

// FlashList draws nothing until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// Reanimated's own mock lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${picker}Picker`,
    () => ({})
  );
}
