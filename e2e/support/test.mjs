import { test as base, expect } from '@playwright/test';

import { serve } from './browser.mjs';
import { Phone } from './Phone.mjs';

export { expect };

/** Gives each test a phone that has been through onboarding, and fails on any uncaught error. */
export const test = base.extend({
  phone: async ({ page }, provide) => {
    const server = await serve('dist');
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    const phone = new Phone(page, server.url);
    await phone.start();
    await phone.onboard();
    await provide(phone);
    server.close();
    expect(errors).toEqual([]);
  },
});

export const FIRST_APPS = ['Calendar', 'Camera', 'Maps', 'Messages'];
