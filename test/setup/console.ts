import failOnConsole from 'jest-fail-on-console';

// A test that expects a message calls `jest.spyOn(console, 'error').mockImplementation()`.
failOnConsole();
