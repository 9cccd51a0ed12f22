import { ACCOUNT_SCENES } from './account';
import { CATALOG_SCENES } from './catalog';
import { IMPORT_SCENES } from './imports';
import { LOAD_STATE_SCENES } from './loadStates';
import { OUTBOX_SCENES } from './outbox';
import { SOCIAL_SCENES } from './social';
import type { Scenes } from '../sceneContext';

/** Every scene of the fictional catalog, named `<screen>-<state>`. */
export const SCENES: Scenes = {
  ...LOAD_STATE_SCENES,
  ...ACCOUNT_SCENES,
  ...CATALOG_SCENES,
  ...SOCIAL_SCENES,
  ...OUTBOX_SCENES,
  ...IMPORT_SCENES,
};
