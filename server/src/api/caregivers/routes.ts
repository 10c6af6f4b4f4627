import { notFound } from '@chores/core';
import { readChild } from '../../middleware/read';
import type { Router } from '../../middleware/router';
import { activityPage } from '../family/activity';
import { activeCaregivers, wasEverCaregiver } from './queries';
import { handOverOwnership, removeCaregiver, renameCaregiver } from './service';

export function caregiverRoutes(router: Router): void {
  router.read('listCaregivers', async ({ db, family }) => ({
    items: await activeCaregivers(db, { familyId: family.id }),
  }));
  router.write('updateCaregiver', (write, { id, body }) => renameCaregiver(write, id, body));
  router.write('removeCaregiver', (write, { id }) => removeCaregiver(write, id));
  router.write('handOverOwnership', (write, { id }) => handOverOwnership(write, id));
  router.read('listActivity', async (read, { query }) => {
    const { db, family } = read;
    if (query.childId) await readChild(read, query.childId);
    if (query.caregiverId && !(await wasEverCaregiver(db, family.id, query.caregiverId))) {
      throw notFound('caregiver');
    }
    return activityPage(db, family.id, query);
  });
}
