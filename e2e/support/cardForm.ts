import type {Page} from '@playwright/test';

/** Fills the card fields with a card that expires in three years. */
export async function fillCardForm(
  page: Page,
  {number}: {number: string},
): Promise<void> {
  const expiryYear = (new Date().getFullYear() + 3) % 100;
  await page.getByLabel('Card number').fill(number);
  await page.getByLabel('Expires').fill(`08${expiryYear}`);
  await page.getByLabel('Security code').fill('737');
}
