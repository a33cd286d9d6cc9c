import { configure } from '@testing-library/react-native';

// These only turn a hang into a failure. The first render compiles the whole app.
jest.setTimeout(240_000);
configure({ asyncUtilTimeout: 45_000 });
