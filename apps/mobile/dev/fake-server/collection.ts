import type MockAdapter from 'axios-mock-adapter';
import { buildProblemReply } from './replies';

/** Adds list, create, update and delete routes at `path`, which change the array of `getItems`. */
export function addCollectionRoutes<Item extends { id: string }>(
  mock: MockAdapter,
  path: string,
  getItems: () => Item[],
  buildItem: (fields: Partial<Item>) => Item,
): void {
  const itemPattern = new RegExp(`^${path}/[^/]+$`);
  const findItem = (url?: string): Item | undefined =>
    getItems().find(({ id }) => url === `${path}/${id}`);

  mock.onGet(path).reply(() => [200, getItems()]);
  mock.onPost(path).reply((request) => {
    const item = buildItem(JSON.parse(request.data));
    const storedItem = findItem(`${path}/${item.id}`);
    if (storedItem) return [200, storedItem];
    getItems().push(item);
    return [201, item];
  });
  mock.onPatch(itemPattern).reply((request) => {
    const item = findItem(request.url);
    if (!item) return buildProblemReply(404, 'not_found');
    return [200, Object.assign(item, JSON.parse(request.data))];
  });
  mock.onDelete(itemPattern).reply((request) => {
    const item = findItem(request.url);
    if (!item) return buildProblemReply(404, 'not_found');
    getItems().splice(getItems().indexOf(item), 1);
    return [204];
  });
}
