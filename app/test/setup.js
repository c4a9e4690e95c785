import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';
import {reportMissingTranslations} from '../../dev/app/reportMissingTranslations.js';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({asyncUtilTimeout: 30_000});
reportMissingTranslations(error => {
  throw error;
});
