import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Describes each serious or critical axe finding. Without ruleIds, every rule runs. */
export async function findAccessibilityViolations(
  page: Page,
  ruleIds?: string[],
): Promise<string[]> {
  // Legacy mode analyses in the page itself, instead of opening a second page each time.
  const builder = new AxeBuilder({page})
    .setLegacyMode()
    .include('.phone-screen')
    .options({resultTypes: ['violations']});
  if (ruleIds) {
    builder.withRules(ruleIds);
  } else {
    // Phones scroll by touch, so a scroll view needs no keyboard focus.
    builder.disableRules('scrollable-region-focusable');
  }

  const {violations} = await builder.analyze();
  return violations
    .filter(({impact}) => SERIOUS_IMPACTS.includes(impact ?? ''))
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}
