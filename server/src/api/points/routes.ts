import { adjustment, plural, quoted } from '@chores/core';
import { readChild } from '../../middleware/read';
import type { Router } from '../../middleware/router';
import { recordActivity } from '../family/activity';
import { movePoints } from './ledger';
import { pointHistory } from './queries';

export function pointRoutes(router: Router): void {
  router.read('listPoints', async (read, { id, query }) => {
    await readChild(read, id);
    return pointHistory(read.db, id, query.cursor);
  });
  router.write('adjustPoints', (write, { id, body }) => {
    const points = plural(Math.abs(body.delta), 'point');
    const verb = body.delta > 0 ? 'added' : 'took away';
    recordActivity(write, 'points', `${verb} ${points}: ${quoted(body.note)}`, [id]);
    return movePoints(write, adjustment(id, body, write));
  });
}
