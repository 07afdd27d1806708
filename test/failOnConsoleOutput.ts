import { format } from 'node:util';

/** React Navigation's stack still uses InteractionManager. */
const IGNORED_WARNING = /^InteractionManager has been deprecated/;

// Messages are collected, because the app would catch an exception from the console call itself.
// A test that expects output replaces the method with `jest.spyOn`.
const messages: string[] = [];

console.error = (...values) => {
  messages.push(`console.error: ${format(...values)}`);
};

console.warn = (...values) => {
  const message = format(...values);
  if (!IGNORED_WARNING.test(message)) messages.push(`console.warn: ${message}`);
};

function assertNoMessages() {
  if (messages.length > 0)
    throw new Error(`Unexpected console output:\n\n${messages.splice(0).join('\n\n')}`);
}

afterEach(assertNoMessages);
afterAll(assertNoMessages);
