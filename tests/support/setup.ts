import { format } from 'node:util';

import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// React's development build captures a stack trace for every element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 3;

/** React Navigation's drawer reads this deprecated export when it loads. */
const LIBRARY_WARNING = /^InteractionManager has been deprecated/;

const consoleMessages: string[] = [];
for (const method of ['error', 'warn', 'log'] as const) {
    console[method] = (...values: unknown[]) => consoleMessages.push(format(...values));
}

// The app logs nothing, so no secret can reach a log. Use console.info to debug a test.
afterEach(() => expect(consoleMessages.splice(0).filter((message) => !LIBRARY_WARNING.test(message))).toEqual([]));
