export { expect } from '@playwright/test';
export * from '../../server/test/support';
export { expectAccessible } from './axe';
export { reopen } from './devices';
export { test } from './fixtures';
export { button } from './locators';
export { cutApi, goOffline, goOnline, loseReplies, slowServer } from './network';
export { shot } from './shot';
