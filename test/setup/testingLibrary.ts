import { configure } from '@testing-library/react-native';

// The default of one second is shorter than a screen's first render on a busy machine.
configure({ asyncUtilTimeout: 10_000 });
