import moment from 'moment-timezone';
import { buildMember, createFieldError } from './accounts';
import { createCollection } from './collection';

const getInvitationExpiry = () => moment.utc().add(7, 'days').toISOString();

/** `state.members` lists the organisation's members, by default only `state.member`. */
export function createMemberOperations(state) {
  state.members ??= [state.member];
  const members = createCollection(state, 'members', fields =>
    buildMember({
      ...fields,
      status: 'invited',
      invitationExpiresAt: getInvitationExpiry(),
    }),
  );

  return {
    listMembers: members.list,
    inviteMember(fields) {
      if (state.members.some(member => member.email === fields.email)) {
        throw createFieldError(409, 'email', 'emailTaken');
      }
      return members.create(fields);
    },
    updateMember(fields) {
      const member = members.update(fields);
      if (member.id === state.member.id) {
        state.member = member;
      }
      return member;
    },
    removeMember: members.delete,
    resendInvitation({ id }) {
      members.update({ id, invitationExpiresAt: getInvitationExpiry() });
    },
  };
}
