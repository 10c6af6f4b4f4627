export const invite = (caregiver) =>
  caregiver.call('createPairingCode', { body: { kind: 'caregiver' } });
export const join = (account, code, displayName = 'Gran') =>
  account.send('redeemPairingCode', { body: { code, displayName } });
export const statusOf = async (request) => (await request).status;
export const lines = async (caregiver, query?) =>
  (await caregiver.call('listActivity', { query })).items.map(({ summary }) => summary);
