export { expect } from '@playwright/test';
export * from '../../server/test/support';
export { expectAccessible } from './axe';
export { reopen } from './devices';
export { test } from './fixtures';
export { cutApi, goOffline, goOnline, loseReplies, slowServer } from './network';
export { shot } from './shot';
