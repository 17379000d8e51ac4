import { configure } from '@testing-library/react-native';
import XMLHttpRequest from 'xhr2';

// Firestore's React Native build needs the XMLHttpRequest that the phone's runtime provides.
global.XMLHttpRequest = XMLHttpRequest;

configure({ asyncUtilTimeout: 30_000 });

jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
