import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { COLOR_SCHEMES, setColorScheme } from './screenshots/rendering';
import { test } from './screenshots/sceneContext';
import { SCENES } from './screenshots/scenes';

// Every screen once, and every state once. The screens share the components of their states.
const SCENE_NAMES = [
  'sign-in-initial',
  'onboarding-error',
  'feed-new-posts',
  'feed-loading',
  'feed-error',
  'feed-action-sheet',
  'activity-filled',
  'quick-log-filled',
  'search-offline-cached',
  'search-results-filled',
  'podcast-catalog-unavailable',
  'episode-filled',
  'editor-filled',
  'stats-filled',
  'edit-profile-filled',
  'user-profile-filled',
  'taste-match-filled',
  'history-pending',
  'followers-filled',
  'listen-later-empty',
  'unsent-refused',
  'report-filled',
  'settings-initial',
  'blocked-filled',
  'delete-account-initial',
  'imports-refused',
  'import-preview',
  'import-running',
  'import-paused',
  'import-finished',
  'feed-spoilers',
  'search-people-suggestions',
  'user-profile-blocked',
  'render-error',
  'unknown-link',
];

async function findSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode only omits cross-origin frames, of which the app has none, and opens no second page.
  const builder = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await builder.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

for (const name of SCENE_NAMES) {
  const openScene = SCENES[name];
  if (!openScene) throw new Error(`SCENES has no scene with name "${name}".`);

  test(`${name} has no serious or critical violation`, async ({ page, sceneContext }) => {
    await openScene(sceneContext);
    for (const scheme of COLOR_SCHEMES) {
      await setColorScheme(page, scheme);
      expect.soft(await findSeriousViolations(page), `${scheme} theme`).toEqual([]);
    }
  });
}
