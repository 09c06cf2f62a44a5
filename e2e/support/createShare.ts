export function createShare(owner, itemType, item, invitee, role) {
  return owner.sendRequest('POST', '/shares', {
    itemType,
    itemId: item.id,
    email: invitee.email,
    role,
  });
}
