import { after, IDS, instanceOf, sampleFamily } from '@test/sampleFamily';
import { shareRecords } from './share';

test('records that a refetch leaves unchanged keep their identity, wherever they move', () => {
  const family = sampleFamily();
  const { id } = instanceOf(family, IDS.makeBed, IDS.mia);
  const refetched = JSON.parse(JSON.stringify(after(family, 'approveInstance', { id, body: {} })));
  refetched.instances.reverse();
  const shared = shareRecords(family, refetched);
  expect(shared.tasks).toBe(family.tasks);
  expect(instanceOf(shared, IDS.makeBed, IDS.leo)).toBe(instanceOf(family, IDS.makeBed, IDS.leo));
  expect(instanceOf(shared, IDS.makeBed, IDS.mia).status).toBe('approved');
});
