// Writes screenshots/<scene>.<width>.<scheme>.png for every scene.
// To capture a subset: npm run screenshots -- --grep "feed-|history-pending"
import path from 'node:path';

import { COLOR_SCHEMES, scrollToElement, setColorScheme } from './rendering';
import { test as base } from './sceneContext';
import { SCENES } from './scenes';
import { REAL_CATALOG_SCENES } from './scenes/realCatalog';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

// With a key, the dev server uses Podcast Index and seeds none of the logs that SCENES show.
const scenes = process.env.PODCAST_INDEX_API_KEY ? REAL_CATALOG_SCENES : SCENES;

// No scene sets a catalog fault, and the server refuses to reset one when its catalog is real.
const test = base.extend({
  server: [
    ({ server }, provide) => provide({ ...server, setCatalogFault: async () => {} }),
    { scope: 'worker' },
  ],
});

for (const [name, openScene] of Object.entries(scenes)) {
  test(name, async ({ page, sceneContext }) => {
    const devTools = await page.context().newCDPSession(page);

    async function emulatePhone({ viewport, insets }: typeof LARGE_PHONE) {
      await page.setViewportSize(viewport);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    }

    await emulatePhone(LARGE_PHONE);
    const scrollTarget = await openScene(sceneContext);
    for (const phone of [LARGE_PHONE, SMALL_PHONE]) {
      await emulatePhone(phone);
      if (scrollTarget) await scrollToElement(scrollTarget);
      for (const scheme of COLOR_SCHEMES) {
        await setColorScheme(page, scheme);
        const fileName = `${name}.${phone.viewport.width}.${scheme}.png`;
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
      }
    }
  });
}
