import { mapObjects } from '@/utils/mapObjects';

function likeFirstLog(object: object) {
  return 'id' in object && object.id === 1 ? { ...object, isLiked: true } : object;
}

it('transforms objects at any depth', () => {
  const data = { pages: [{ items: [{ id: 1 }, { id: 2 }], cursor: null }] };

  expect(mapObjects(data, likeFirstLog)).toEqual({
    pages: [{ items: [{ id: 1, isLiked: true }, { id: 2 }], cursor: null }],
  });
});

it('keeps the identity of unchanged parts', () => {
  const unchangedPage = { items: [{ id: 2 }] };

  const pages = mapObjects([{ items: [{ id: 1 }] }, unchangedPage], likeFirstLog) as object[];

  expect(pages[1]).toBe(unchangedPage);
});

it('does not mutate its input', () => {
  const data = { items: [{ id: 1 }] };

  mapObjects(data, likeFirstLog);

  expect(data).toEqual({ items: [{ id: 1 }] });
});
