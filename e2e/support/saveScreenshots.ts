import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const QUIET_PERIOD_MS = 250;
const MAX_SETTLE_TIME_MS = 2000;

/** Resolves when the page has stopped changing, or after a limit if it animates continuously. */
function waitUntilSettled(page) {
  return page.evaluate(
    async ([quietPeriodMs, maxSettleTimeMs]) => {
      const startTime = performance.now();
      let lastChangeTime = startTime;
      const observer = new MutationObserver(() => (lastChangeTime = performance.now()));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      while (
        performance.now() - lastChangeTime < quietPeriodMs &&
        performance.now() - startTime < maxSettleTimeMs
      ) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    [QUIET_PERIOD_MS, MAX_SETTLE_TIME_MS],
  );
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(violation => ['serious', 'critical'].includes(violation.impact))
    .map(
      violation =>
        `${violation.id}: ${violation.nodes[0].html.slice(0, 200)} ${violation.nodes[0].failureSummary}`,
    );
}

/** The English run also checks each screen with axe. */
export async function saveScreenshots(page, language, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await waitUntilSettled(page);
    await page.screenshot({ path: `screenshots/${language}-${colorScheme}/${name}.png` });
    if (language === 'en') {
      expect
        .soft(await findSeriousViolations(page), `Accessibility of ${name} (${colorScheme})`)
        .toEqual([]);
    }
  }
}
