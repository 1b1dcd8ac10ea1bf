export { expect } from '@playwright/test';

export { createSchool, createSession, getPushes, type TestSchool, type TestUser } from './api';
export { captureScreen } from './captureScreen';
export { test } from './fixtures';
export { failRequests, setOffline, stallRequests } from './network';
