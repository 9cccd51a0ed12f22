// Writes screenshots/<scene>.<width>.<scheme>.png for every scene.
// To capture a subset: npm run screenshots -- --grep "feed-|history-pending"
import path from 'node:path';

import { COLOR_SCHEMES, setColorScheme } from './rendering';
import { test } from './sceneContext';
import { SCENES } from './scenes';
import { REAL_CATALOG_SCENES } from './scenes/realCatalog';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

const DEVICES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

// With a key, the dev server uses Podcast Index and seeds none of the logs that SCENES show.
const scenes = process.env.PODCAST_INDEX_API_KEY ? REAL_CATALOG_SCENES : SCENES;

for (const [name, openScene] of Object.entries(scenes)) {
  test(name, async ({ page, sceneContext }) => {
    await openScene(sceneContext);
    const devTools = await page.context().newCDPSession(page);
    for (const { viewport, insets } of DEVICES) {
      await page.setViewportSize(viewport);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      for (const scheme of COLOR_SCHEMES) {
        await setColorScheme(page, scheme);
        const fileName = `${name}.${viewport.width}.${scheme}.png`;
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
      }
    }
  });
}
