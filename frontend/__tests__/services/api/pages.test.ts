import { flattenPages, RETAINED_PAGE_COUNT, truncatePages } from '@/services/api/pages';

import { buildPagedData } from '../../support/builders';

it('truncates pages together with their cursors', () => {
  expect(truncatePages(buildPagedData(5))).toEqual(buildPagedData(RETAINED_PAGE_COUNT));
});

it('does not truncate data without pages', () => {
  const data = { items: [1, 2, 3] };
  expect(truncatePages(data)).toBe(data);
});

it('lists an item that is on two pages once', () => {
  const pages = [...buildPagedData(2).pages, ...buildPagedData(1).pages];
  expect(flattenPages(pages)).toEqual([{ id: 0 }, { id: 1 }]);
});
