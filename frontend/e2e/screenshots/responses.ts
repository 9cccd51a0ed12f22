import { NEXT_PAGE_URL, type SceneContext } from './sceneContext';

/** Maps the name of a response field to the value that replaces it. */
export type FieldOverrides = Record<string, string | number | boolean | null | []>;

/** Leaves the API requests that match `pathGlob` without a response. */
export async function stallRequests({ page, server }: SceneContext, pathGlob = '/**') {
  await page.route(server.url + pathGlob, () => {});
}

export async function failRequests(
  { page, server }: SceneContext,
  pathGlob = '/**',
  { status, code } = { status: 500, code: 'internal_error' },
) {
  await page.route(server.url + pathGlob, (route) =>
    route.fulfill({ status, json: { code, message: code, field: null } }),
  );
}

/** Replaces the named fields, at any depth, in the responses that match `pathGlob`. */
export async function overrideFields(
  { page, server }: SceneContext,
  overrides: FieldOverrides,
  pathGlob = '/**',
) {
  await page.route(server.url + pathGlob, async (route) => {
    const request = route.request();
    const isQuery = request.method() === 'GET' && request.resourceType() !== 'image';
    if (!isQuery || NEXT_PAGE_URL.test(request.url())) return route.fallback();
    const response = await route.fetch();
    const json: unknown = JSON.parse(await response.text(), (field, value) =>
      field in overrides ? overrides[field] : value,
    );
    await route.fulfill({ response, json });
  });
}
