import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// expo-router's testing library replaces Reanimated with its `/mock` entry, which is incomplete.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
