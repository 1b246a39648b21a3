import { createResponseError } from '@/api/ApiError';

export const PASSWORD = 'correct horse';
export const ONE_TIME_CODE = 'AB01-CD23-EF45';
export const ORGANISATION = {
  id: 'org-1',
  hostname: 'test-shop',
  name: 'Test Shop',
  createdAt: '2024-01-01T00:00:00Z',
};

export function buildMember(fields) {
  return {
    id: 'member-1',
    orgId: ORGANISATION.id,
    userId: 'member-1',
    email: 'admin@shop.test',
    role: 'admin',
    storeIds: [],
    canViewVideo: true,
    status: 'active',
    ...fields,
  };
}

export function createFieldError(status, field, code) {
  return createResponseError(status, { code, fields: { [field]: code } });
}

/** `state.member` is the member that signs in, with `state.password`. */
export function createAccountOperations(state) {
  const getAccount = () => ({
    member: state.member,
    organisation: state.organisation,
  });
  const startSession = () => ({ token: 'token-1', ...getAccount() });
  state.password = PASSWORD;

  function redeemCode({ code, password }) {
    if (code !== ONE_TIME_CODE) {
      throw createFieldError(422, 'code', 'invalidCode');
    }
    state.password = password;
    return startSession();
  }

  function confirmPassword({ currentPassword }) {
    if (currentPassword !== state.password) {
      throw createFieldError(422, 'currentPassword', 'wrongPassword');
    }
  }

  return {
    lookUpOrganisation({ hostname }) {
      if (hostname !== state.organisation.hostname) {
        throw createFieldError(404, 'hostname', 'subscriptionNotFound');
      }
      return { orgId: state.organisation.id, name: state.organisation.name };
    },
    createOrganisation({ hostname, name, email }) {
      if (hostname === state.organisation.hostname) {
        throw createFieldError(409, 'hostname', 'hostnameTaken');
      }
      state.organisation = { ...ORGANISATION, hostname, name };
      state.member = buildMember({ email });
      return startSession();
    },
    signIn({ email, password }) {
      if (email !== state.member.email || password !== state.password) {
        throw createFieldError(401, 'password', 'invalidCredentials');
      }
      return startSession();
    },
    signOut() {},
    getAccount,
    redeemInvitation: redeemCode,
    requestPasswordReset() {},
    resetPassword: redeemCode,
    changePassword(body) {
      confirmPassword(body);
      state.password = body.password;
    },
    deleteAccount: confirmPassword,
    deleteOrganisation(body) {
      if (body.hostname !== state.organisation.hostname) {
        throw createFieldError(422, 'hostname', 'hostnameMismatch');
      }
      confirmPassword(body);
    },
  };
}
