jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('../fakes/FakeModal').FakeModal,
}));
