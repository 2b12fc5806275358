import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { createInstance } from 'i18next';
import * as az from '../../apps/mobile/src/i18n/locales/az';
import * as en from '../../apps/mobile/src/i18n/locales/en';
import { demoLogins, demoPassword } from '../../dev/demo/logins';
import { bodyOf, createClient, password, visitor } from '../../dev/testing/fixtures';

export * from '../../dev/testing/fixtures';
export { expect };

/** An API client for one of the demo business's logins. */
export async function demoClient(login) {
  const session = await bodyOf(
    visitor.post('/auth/login', { email: demoLogins[login].email, password: demoPassword }),
  );
  return { ...createClient(session.accessToken), session };
}

/** What a person does with the phone. Screens further down the stack stay in the page, so only the last visible match counts. */
function holdPhone(page, t) {
  const shown = (locator) => locator.filter({ visible: true }).last();
  const phone = {
    open: (path) => page.goto(`${process.env.PREVIEW_URL}${path}`),
    text: (text) => shown(page.getByText(text, { exact: true })),
    tap: (name, role = 'button') => shown(page.getByRole(role, { name, exact: true })).click(),
    type: (label, text) => shown(page.getByLabel(label, { exact: true })).fill(text),
    async signIn(email, typedPassword = password) {
      await phone.open('/sign-in');
      await phone.type(t('auth.email'), email);
      await phone.type(t('auth.password'), typedPassword);
      await phone.tap(t('auth.signIn'));
      await expect(page.getByLabel(t('auth.password'), { exact: true })).toBeHidden();
    },
    signInToDemo: (login) => phone.signIn(demoLogins[login].email, demoPassword),
    async showToCamera(code) {
      await expect(phone.text(t('scan.aim'))).toBeVisible();
      await page.evaluate((text) => {
        const clipboardData = new DataTransfer();
        clipboardData.setData('text', text);
        document.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
      }, code);
    },
  };
  return phone;
}

export const test = base.extend({
  async t({ locale }, use) {
    const resources = { en: { translation: { ...en } }, az: { translation: { ...az } } };
    await use(await createInstance().init({ lng: locale, resources, interpolation: { escapeValue: false } }));
  },

  async phone({ page, t }, use) {
    await page.addInitScript((url) => localStorage.setItem('preview.apiUrl', url), process.env.TEST_API_URL);
    await page.clock.setSystemTime(Date.now() + Number(process.env.CLOCK_SHIFT));
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await use(holdPhone(page, t));
    expect(crashes).toEqual([]);
  },

  /** Checks that the screen has finished loading, and saves its picture under `e2e/results/screens`. */
  async snap({ page, locale, viewport }, use) {
    await use(async (name) => {
      const animationTime = 400;
      await page.waitForTimeout(animationTime);
      await expect(page.locator('[role=progressbar][aria-label]').filter({ visible: true })).toHaveCount(0);
      const picture = new URL(`../results/screens/${locale}-${viewport.width}/${name}.png`, import.meta.url);
      await page.screenshot({ path: fileURLToPath(picture) });
    });
  },
});
