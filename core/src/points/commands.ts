import { command } from '../change/command';
import { defineEndpoints } from '../common/endpoint';
import { pageOf, pageQuery } from '../common/fields';
import { plural } from '../common/text';
import { record } from '../family/activity';
import { memberName } from '../sync/snapshot';
import { movePoints } from './ledger';
import { adjustmentInput, pointEntry } from './schemas';

export const pointEndpoints = defineEndpoints({
  listPoints: {
    method: 'GET',
    path: '/children/:id/points',
    summary: 'The point history of a child',
    needs: 'look',
    query: pageQuery,
    response: pageOf(pointEntry),
  },
});

export const pointCommands = {
  adjustPoints: command(
    {
      method: 'POST',
      path: '/children/:id/points',
      summary: 'Add or take away points, with a note',
      needs: 'movePoints',
      body: adjustmentInput,
      response: pointEntry,
    },
    {
      reads: () => ({ points: true }),
      apply(family, { id: childId, body }, moment) {
        const { delta, note, id = moment.id } = body;
        record(family, { kind: 'adjusted', delta, note }, [childId]);
        return movePoints(family, { id, childId, delta, reason: 'adjust', refId: id, note });
      },
      label({ id, body: { delta } }, view) {
        const [name, points] = [memberName(view, id), plural(Math.abs(delta), 'point')];
        return delta > 0 ? `Give ${name} ${points}` : `Take ${points} from ${name}`;
      },
      subjects: ({ id, body }, moment) => [id, body.id ?? moment.id],
    },
  ),
};
