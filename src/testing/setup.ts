import '@/src/i18n';

jest.mock('react-native-worklets', () =>
    jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () => ({
    ...jest.requireActual('react-native-reanimated/mock'),
    useReducedMotion: jest.fn(() => false),
}));
jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
    jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// An icon loads its font asynchronously and would update its state after a test has ended.
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('expo-crypto', () => ({
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => jest.requireActual('crypto').randomUUID(),
}));
// @react-navigation/stack reads the deprecated InteractionManager, which warns once per test file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({
    __esModule: true,
    default: jest.fn(),
}));
// AnswerStreams supplies the implementation.
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
// Swipeable's gestures need the real Reanimated.
jest.mock(
    'react-native-gesture-handler/ReanimatedSwipeable',
    () =>
        ({ children }: { children: unknown }) =>
            children,
);
