// StatusBar keeps an immediate's handle between tests. When a fake timer's handle reaches Node's
// real clearImmediate, later immediates stop firing and the cleanup hook times out.
jest.mock('expo-status-bar', () => ({ StatusBar: () => null }));
