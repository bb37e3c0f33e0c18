import type {Page} from '@playwright/test';
import type {SchoolPage} from '../../src/services/schools';

const SCENARIO_TAG = / \d{8}$/;

/** Leaves the schools that other tests created out of the directory, for screenshots. */
export async function hideScenarioCopies(page: Page): Promise<void> {
  await page.route('**/api/schools*', async route => {
    const url = new URL(route.request().url());
    const schoolsByName = new Map<string, SchoolPage['schools'][number]>();
    let cursor: string | null = null;
    do {
      const response = await fetch(url);
      const body: SchoolPage = await response.json();
      body.schools
        .filter(school => !SCENARIO_TAG.test(school.name))
        .forEach(school => schoolsByName.set(school.name, school));
      cursor = body.nextCursor;
      url.searchParams.set('cursor', cursor ?? '');
    } while (cursor);
    await route.fulfill({
      json: {schools: [...schoolsByName.values()], nextCursor: null},
    });
  });
}
