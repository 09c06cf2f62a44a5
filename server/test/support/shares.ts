export function sendInvitation(inviter, itemType, item, email, role = 'editor') {
  return inviter.http.post('/shares').send({ itemType, itemId: item.id, email, role });
}

export async function createShare(inviter, itemType, item, invitee, role = 'editor') {
  return (await sendInvitation(inviter, itemType, item, invitee.email, role).expect(201)).body;
}

/** The records of one type that a full sync leaves on the user's device. */
export async function pullRecords(user, entityType) {
  const { changes } = await user.pullChanges();
  return changes.flatMap(change =>
    change.entityType === entityType && change.record ? [change.record] : [],
  );
}
