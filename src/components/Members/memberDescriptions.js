const MAX_NAMED_STORE_COUNT = 3;

/** Returns `active`, `invited` or `expired` at the time `now`, in milliseconds. */
export function getMemberStatus({ status, invitationExpiresAt }, now) {
  return invitationExpiresAt && Date.parse(invitationExpiresAt) <= now
    ? 'expired'
    : status;
}

export function isInvitationUnsent({ status, invitationExpiresAt }) {
  return status === 'invited' && !invitationExpiresAt;
}

/** Names a member's stores, or counts them when they are many or `storeNamesById` lacks one. */
export function describeStoreAccess(t, { role, storeIds }, storeNamesById) {
  const count = storeIds.length;
  if (role === 'admin') {
    return t('storePicker.allStores');
  }
  if (count === 0) {
    return t('members.noStores');
  }
  if (
    count <= MAX_NAMED_STORE_COUNT &&
    storeIds.every(id => storeNamesById.has(id))
  ) {
    return storeIds
      .map(id => storeNamesById.get(id))
      .sort()
      .join(', ');
  }
  return t('storePicker.storeCount', { count });
}

export function describeVideoAccess(t, { canViewVideo }) {
  return t(canViewVideo ? 'members.videoAllowed' : 'members.videoOff');
}

export function describeMemberCounts(t, members) {
  const invitationCount = members.filter(
    member => member.status === 'invited',
  ).length;
  const memberText = t('members.memberCount', {
    count: members.length - invitationCount,
  });
  return invitationCount === 0
    ? memberText
    : t('members.withInvitations', {
        members: memberText,
        count: invitationCount,
      });
}
