import {expect, type Page} from '@playwright/test';
import {findSignInCode, type DevApi} from '../../dev/devApi';

/** Waits for an emailed sign-in code other than previousCode, and returns it. */
export async function readSignInCode(
  devApi: DevApi,
  email: string,
  previousCode = '',
): Promise<string> {
  let code = previousCode;
  await expect
    .poll(async () => {
      const messages = await devApi.getInbox(email);
      code = messages.map(findSignInCode).find(Boolean) ?? previousCode;
      return code;
    }, `a new sign-in code for ${email}`)
    .not.toBe(previousCode);
  return code;
}

/** Goes from the school directory to the Tickets tab as a user does. */
export async function signInThroughScreens(
  page: Page,
  devApi: DevApi,
  {schoolName, email}: {schoolName: string; email: string},
): Promise<void> {
  await page.getByLabel('Search schools').fill(schoolName);
  await page.getByRole('button', {name: schoolName}).first().click();
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('button', {name: 'Send code'}).click();
  const code = await readSignInCode(devApi, email);
  await page.getByRole('textbox', {name: '6-digit code'}).fill(code);
  await expect(page.getByRole('tab', {name: 'Tickets'})).toBeVisible();
}
