// Every screen that loads data when it opens, in every state that the data can be in.
import { launchApp } from '../../support/fixtures';
import { EXTREME_CONTENT, MULTILINGUAL_CONTENT } from '../content';
import { getLoadingIndicator, waitUntilStable } from '../rendering';
import { failRequests, overrideFields, stallRequests } from '../responses';
import {
  findReviewedEpisode,
  openScreen,
  replaceUsers,
  type SceneContext,
  type Scenes,
} from '../sceneContext';

const SCREEN_PATHS = {
  feed: '/',
  activity: '/activity',
  'quick-log': '/quick-log',
  search: '/search',
  podcast: '/podcast/:podcastId',
  episode: '/episode/:episodeId',
  editor: '/log/:episodeId',
  'my-profile': '/profile',
  'edit-profile': '/edit-profile',
  'user-profile': '/user/:otherUserId',
  'taste-match': '/user/:otherUserId/taste-match',
  history: '/user/:viewerId/history',
  followers: '/user/:viewerId/followers',
};

// The seeded account has no rows on these screens. Other files hold their filled scenes.
const UNSEEDED_SCREEN_PATHS = {
  'listen-later': '/listen-later',
  blocked: '/settings/blocked',
  imports: '/imports',
};

async function resolvePath(context: SceneContext, template: string): Promise<string> {
  const episode = await findReviewedEpisode(context);
  return template
    .replace(':podcastId', String(episode.podcast_id))
    .replace(':episodeId', String(episode.id))
    .replace(':viewerId', context.viewer.id)
    .replace(':otherUserId', context.otherUser.id);
}

async function openPath(context: SceneContext, template: string): Promise<void> {
  await openScreen(context, await resolvePath(context, template));
}

type States = Record<string, (context: SceneContext, template: string) => Promise<void>>;

const STATES_WITHOUT_DATA: States = {
  async loading(context, template) {
    await stallRequests(context);
    await launchApp(context.page, context.viewer, await resolvePath(context, template));
    await getLoadingIndicator(context.page).waitFor();
  },
  async empty(context, template) {
    await openPath(await replaceUsers(context), template);
  },
  async error(context, template) {
    await failRequests(context);
    await openPath(context, template);
  },
  async 'offline-uncached'(context, template) {
    await context.page.context().setOffline(true);
    await openPath(context, template);
  },
};

const STATES_WITH_DATA: States = {
  filled: openPath,
  async 'offline-cached'(context, template) {
    await openPath(context, template);
    await waitUntilStable(context.page);
    await context.page.context().setOffline(true);
  },
  async extreme(context, template) {
    await overrideFields(context, EXTREME_CONTENT);
    await openPath(context, template);
  },
  async multilingual(context, template) {
    await overrideFields(context, MULTILINGUAL_CONTENT);
    await openPath(context, template);
  },
};

function combineScenes(screenPaths: Record<string, string>, states: States): Scenes {
  const scenes: Scenes = {};
  for (const [screenName, template] of Object.entries(screenPaths)) {
    for (const [stateName, openState] of Object.entries(states)) {
      scenes[`${screenName}-${stateName}`] = (context) => openState(context, template);
    }
  }
  return scenes;
}

export const LOAD_STATE_SCENES: Scenes = {
  ...combineScenes(SCREEN_PATHS, { ...STATES_WITH_DATA, ...STATES_WITHOUT_DATA }),
  ...combineScenes(UNSEEDED_SCREEN_PATHS, STATES_WITHOUT_DATA),
};
