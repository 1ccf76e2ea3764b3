import { jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.useFakeTimers();
setUpTests();
configure({ asyncUtilTimeout: 15_000 });
