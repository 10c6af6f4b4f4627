export { expect } from '@playwright/test';
export * from '../../server/test/support';
export { expectAccessible } from './axe';
export { reopen } from './devices';
export { test } from './fixtures';
export { button } from './locators';
export { cutApi, goOffline, goOnline } from './network';
export { shot } from './shot';
