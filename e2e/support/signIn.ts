import type { Page } from '@playwright/test';

export async function chooseSchool(page: Page, schoolName: string) {
  await page.getByRole('button', { name: /^School, / }).click();
  await page.getByRole('searchbox', { name: 'Search schools' }).fill(schoolName);
  await page.getByRole('radio', { name: schoolName }).click();
}

/** Returns the identity provider's page, which the browser preview opens in a popup. */
export async function openProviderPage(page: Page) {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in with school account' }).click();
  return popup;
}

/** `loginName` is the name of a test login in server/dev/logins.py. */
export async function signInThroughProvider(page: Page, schoolName: string, loginName: string) {
  await chooseSchool(page, schoolName);
  const providerPage = await openProviderPage(page);
  await providerPage.getByRole('button', { name: loginName }).click();
}

/** Starts on Profile and ends on Sign-in. */
export async function signOut(page: Page) {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('heading', { name: 'Belltower' }).waitFor();
}
