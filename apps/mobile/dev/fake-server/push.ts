import type { FakeServer } from '.';

export function addPushRoutes({ mock, records }: FakeServer): void {
  mock.onPut('/push-token').reply((request) => {
    records.pushToken = JSON.parse(request.data);
    return [204];
  });
}
