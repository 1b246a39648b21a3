import { screen } from '@testing-library/react-native';
import { ApiError, createResponseError } from '@/api/ApiError';
import { buildMember } from '../../../dev/fakeOperations/accounts';
import { buildStore } from '../../../dev/fakeOperations/stores';
import {
  fillField,
  flushUpdates,
  PHONE,
  pressControl,
  renderApp,
  setOffline,
} from '../../../dev/testing/renderApp';

const stores = ['Harbor Mall', 'Altstadt', 'Canal Street', 'Airport'].map(
  (name, index) => buildStore({ id: `store-${index + 1}`, name }),
);
const manager = buildMember({
  id: 'member-2',
  email: 'manager@shop.test',
  role: 'storeManager',
  storeIds: ['store-1'],
});
const invitee = {
  ...manager,
  status: 'invited',
  invitationExpiresAt: '2027-01-14T14:40:00Z',
};

async function openMembers(otherMembers = [], options = {}) {
  const app = await renderApp({
    stores,
    members: [buildMember(), ...otherMembers],
    ...options,
  });
  await pressControl('Manage', 'tab');
  await pressControl('Members', 'tab');
  return app;
}

async function startInvitation(email = 'new@shop.test') {
  await pressControl('Invite member');
  await fillField('E-mail', email);
}

describe('the list', () => {
  test('counts members and open invitations separately', async () => {
    await openMembers([invitee]);

    expect(
      screen.getByText('1 member and 1 open invitation'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['No stores', { storeIds: [] }],
    ['Altstadt, Harbor Mall', { storeIds: ['store-1', 'store-2'] }],
    ['4 stores', { storeIds: stores.map(store => store.id) }],
    ['Invited', invitee],
    ['Expired', { ...invitee, invitationExpiresAt: '2027-01-09T14:00:00Z' }],
  ])('describes a member with “%s”', async (expectedText, fields) => {
    await openMembers([{ ...manager, ...fields }]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('marks an invitation as unsent until its mail is delivered', async () => {
    const { state } = await openMembers([{ ...manager, status: 'invited' }]);
    expect(screen.getByText('E-mail not sent yet')).toBeOnTheScreen();

    state.members[1] = invitee;
    await flushUpdates(4000);

    expect(screen.queryByText('E-mail not sent yet')).toBeNull();
  });

  test('finds members by store', async () => {
    await openMembers([manager]);

    await fillField('Search members', 'harbor');

    expect(screen.getByText(/@shop\.test/)).toHaveTextContent(manager.email);
  });

  test('says when a search finds nobody', async () => {
    await openMembers();

    await fillField('Search members', 'nobody');

    expect(screen.getByText('Nothing matches your search')).toBeOnTheScreen();
  });

  test('summarises each member in one cell on a phone', async () => {
    await openMembers([manager], { windowSize: PHONE });

    expect(
      screen.getByText('Store manager · Harbor Mall · Video'),
    ).toBeOnTheScreen();
  });

  test('disables its actions offline', async () => {
    await openMembers([manager]);

    await setOffline(true);

    for (const name of ['Invite member', 'Manage manager@shop.test']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });

  test('offers Retry after a failed load, and does not poll meanwhile', async () => {
    const { api } = await openMembers([], {
      responses: {
        listMembers: () => Promise.reject(createResponseError(500)),
      },
    });

    await flushUpdates(60000);

    expect(screen.getByText('Couldn’t load this')).toBeOnTheScreen();
    expect(api.listMembers).toHaveBeenCalledTimes(1);
  });
});

describe('an invitation', () => {
  test('carries the chosen role, stores and video permission', async () => {
    const { state } = await openMembers();

    await startInvitation();
    await pressControl('Store manager', 'radio');
    await pressControl('Altstadt', 'checkbox');
    await pressControl('Can view video', 'switch');
    await pressControl('Send invitation');

    expect(state.members[1]).toMatchObject({
      email: 'new@shop.test',
      role: 'storeManager',
      storeIds: ['store-2'],
      canViewVideo: true,
    });
  });

  test('for an admin offers no choice of stores', async () => {
    await openMembers();

    await startInvitation();
    await pressControl('Admin', 'radio');

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('for a member’s address shows an inline error', async () => {
    await openMembers([manager]);

    await startInvitation(manager.email);
    await pressControl('Send invitation');

    expect(screen.getByText(/already a member/)).toBeOnTheScreen();
  });

  test('is retried with the same idempotency key', async () => {
    const { api } = await openMembers();
    api.inviteMember.mockRejectedValueOnce(new ApiError({ code: 'timeout' }));
    await startInvitation();
    await pressControl('Send invitation');

    await pressControl('Retry');

    const [[firstRequest], [secondRequest]] = api.inviteMember.mock.calls;
    expect(firstRequest).toHaveProperty('idempotencyKey');
    expect(secondRequest).toEqual(firstRequest);
  });

  test('says when its code expires', async () => {
    await openMembers([invitee]);

    await pressControl('Manage manager@shop.test');

    expect(screen.getByText(/expires in about 5 days/)).toBeOnTheScreen();
  });

  test('that has expired is renewed by resending', async () => {
    await openMembers([
      { ...invitee, invitationExpiresAt: '2027-01-01T00:00:00Z' },
    ]);

    await pressControl('Manage manager@shop.test');
    await pressControl('Resend invitation');

    expect(screen.getByText('Invited')).toBeOnTheScreen();
  });
});

describe('a member’s menu', () => {
  test.each([
    ['Remove member', manager],
    ['Revoke invitation', invitee],
  ])('“%s” removes the row after a confirmation', async (label, member) => {
    const { api } = await openMembers([member]);
    await pressControl('Manage manager@shop.test');
    await pressControl(label);
    expect(api.removeMember).not.toHaveBeenCalled();

    await pressControl(label);

    expect(screen.queryByText(member.email)).toBeNull();
  });

  test('turns the video permission off', async () => {
    await openMembers([manager]);

    await pressControl('Manage manager@shop.test');
    await pressControl('Edit access');
    await pressControl('Can view video', 'switch');
    await pressControl('Save changes');

    expect(screen.getByText('Off')).toBeOnTheScreen();
  });

  test('offers the only active admin no change of their own access', async () => {
    await openMembers([{ ...invitee, role: 'admin' }]);

    await pressControl('Manage admin@shop.test');

    expect(screen.getByText(/You’re the only admin/)).toBeOnTheScreen();
    expect(screen.queryByText(/Edit access|Remove member/)).toBeNull();
  });

  test('hides Manage from an admin who gives up the role', async () => {
    await openMembers([{ ...manager, role: 'admin' }], { stores: [] });

    await pressControl('Manage admin@shop.test');
    await pressControl('Edit access');
    await pressControl('Analyst', 'radio');
    await pressControl('Save changes');

    expect(screen.getByText('No stores assigned')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Manage' })).toBeNull();
  });
});
