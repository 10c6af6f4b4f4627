import { randomUUID } from 'node:crypto';
import { createFamily } from '../../server/test/support';
import { homeZone } from '../../server/test/support/careApp';
import { addReward } from '../../server/test/support/shop';

const MONDAY = '2027-01-04';

/** The family that stored devices belong to. Add to it, but change nothing that they rely on. */
export async function keptFamily(server) {
  const family = await createFamily(server);
  const { owner } = family;
  const mia = await family.addChild();
  await owner.call('adjustPoints', { id: mia.id, body: { delta: 100, note: 'Birthday' } });
  const { id: reward } = await addReward(family, { cost: 5 });
  const request = async () =>
    (await mia.call('redeemReward', { body: { rewardId: reward, childId: mia.id } })).id;
  const work = async (title, ticked) => {
    const id = (await family.addTask(mia, { title })).on(MONDAY);
    if (ticked) await mia.call('tickInstance', { id, body: {} });
    return id;
  };
  const ids = {
    family: family.id,
    account: owner.accountId,
    sam: owner.id,
    samsToken: owner.token,
    mia: mia.id,
    miasToken: mia.token,
    reward,
    bed: await work('Make bed', true),
    cat: await work('Feed the cat', true),
    piano: await work('Piano', true),
    plants: await work('Water the plants', false),
    reading: await work('Read', false),
    granted: await request(),
    declined: await request(),
    idea: (await mia.call('createProposal', { body: { text: 'A pony' } })).id,
    sos: (await mia.call('sendSos', { body: {} })).id,
  };
  return { family, mia, ids };
}

/** Makes each kind of edit on Sam's device or on Mia's. */
export async function makeEveryEdit(ids, sam, mia) {
  const childId = ids.mia;
  const [leo, task, reward, lesson, zone] = Array.from({ length: 5 }, () => randomUUID());
  const days = { id: childId, body: { from: '2027-01-11', to: '2027-01-12' } };
  const goal = { id: childId, body: { goalName: 'Kite', target: 10 } };
  const chore = { title: 'Tidy “Zoë’s” room 🧹', category: 'chore', points: 5, childIds: [leo] };
  const maths = { childId, weekday: 1, subject: 'Maths', start: '08:00', end: '08:45' };
  const samsEdits = [
    ['markAlertsRead', { body: {} }],
    ['changeNotifications', { body: { mute: { childIds: [childId] } } }],
    ['updateCaregiver', { id: ids.sam, body: { displayName: 'Sammy' } }],
    ['updateFamily', { body: { name: 'The Lees', was: { name: 'The Parkers' } } }],
    ['createChild', { body: { id: leo, name: 'Leon', birthYear: 2020, color: '#FF9600' } }],
    ['updateChild', { id: leo, body: { name: 'Leo' } }],
    ['createTask', { body: { id: task, ...chore, type: 'recurring', weekdays: [2, 4] } }],
    ['updateTask', { id: task, body: { points: 6, was: { points: 5 } } }],
    ['deleteTask', { id: task }],
    ['approveInstance', { id: ids.bed, body: { note: 'Well done!' } }],
    ['approveInstances', { body: { items: [{ id: ids.cat }] } }],
    ['rejectInstance', { id: ids.piano, body: { reason: 'Once more' } }],
    ['excuseInstance', { id: ids.plants }],
    ['undoInstance', { id: ids.plants, body: {} }],
    ['giveDaysOff', days],
    ['cancelDaysOff', days],
    ['adjustPoints', { id: childId, body: { delta: 3, note: 'Kind' } }],
    ['createReward', { body: { id: reward, name: 'Zoo', cost: 50 } }],
    ['updateReward', { id: reward, body: { stock: 2 } }],
    ['deleteReward', { id: reward }],
    ['handOverRedemption', { id: ids.granted }],
    ['declineRedemption', { id: ids.declined }],
    ['declineProposal', { id: ids.idea }],
    ['setGoal', goal],
    ['clearGoal', { id: childId }],
    ['setGoal', goal],
    ['depositPoints', { id: childId, body: { points: 10 } }],
    ['buyGoal', { id: childId, body: {} }],
    ['createLesson', { body: { id: lesson, ...maths } }],
    ['updateLesson', { id: lesson, body: { end: '09:00' } }],
    ['deleteLesson', { id: lesson }],
    ['createZone', { body: { id: zone, ...homeZone({ id: childId }) } }],
    ['updateZone', { id: zone, body: { radiusM: 200 } }],
    ['deleteZone', { id: zone }],
    ['acknowledgeSos', { id: ids.sos }],
  ];
  for (const [name, input] of samsEdits) await sam.edit(name, input);
  await mia.edit('tickInstance', { id: ids.reading, body: { note: 'Two chapters' } });
  await mia.edit('redeemReward', { body: { rewardId: ids.reward, childId } });
  await mia.edit('createProposal', { body: { text: 'A trip to the sea' } });
  await mia.edit('sendSos', { body: {} });
}
