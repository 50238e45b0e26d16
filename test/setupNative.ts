import mockSafeAreaContext from 'react-native-safe-area-context/jest/mock';

// The library's own mock: the real provider renders nothing until a native view reports its insets.
jest.mock('react-native-safe-area-context', () => mockSafeAreaContext);
