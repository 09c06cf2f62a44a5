import { act, screen } from '@testing-library/react-native';
import { buildProblemResponse } from '../../dev/fakes/FakeApi';
import { buildShare } from '../../test-support/buildShare';
import { buildProject, OTHER_USER_ID } from '../../test-support/factories';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
  submitText,
} from '../../test-support/renderApp';

const project = buildProject();
const share = buildShare({
  itemId: project.id,
  email: 'grace@example.test',
  userId: OTHER_USER_ID,
  userName: 'Grace',
});

let api, services;
beforeEach(async () => {
  ({ api, services } = await renderApp({ records: { project: [project], share: [share] } }));
  api.scriptReply('POST /shares', ({ body }) => {
    const newShare = buildShare(body);
    api.setRecord('share', newShare);
    return Response.json(newShare, { status: 201 });
  });
  await pressControl('tab', 'Projects');
  await pressButton('Website');
});

it('sends no invitation while queued edits cannot be pushed', async () => {
  api.scriptReply('POST /sync', () => buildProblemResponse(500, 'internal_error'));
  await submitText('Add task', 'Queued');
  await pressButton('Share');

  await submitText('Invite by e-mail', 'linus@example.test');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Needs connection/);
  expect(api.listRequests('POST /shares')).toEqual([]);
});

describe("the owner's sheet", () => {
  beforeEach(() => pressButton('Share'));

  it('invites an address with the chosen role', async () => {
    await enterText('Invite by e-mail', ' Linus@Example.test ');
    await pressButton('Invite as: Editor');
    await pressControl('radio', 'Viewer');

    await pressButton('Send invitation');

    expect(api.listRequests('POST /shares').map(request => request.body)).toEqual([
      { itemType: 'project', itemId: project.id, email: 'linus@example.test', role: 'viewer' },
    ]);
  });

  it('moves an invited address from the field to the list', async () => {
    await submitText('Invite by e-mail', 'linus@example.test');

    expect(screen.getByText('Invitation sent')).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite by e-mail')).toHaveDisplayValue('');
  });

  it.each([
    ['linus@', 'Enter an address like you@example.com.'],
    ['Grace@example.test', 'This person is already on the list.'],
    ['ada@example.test', 'This person is already on the list.'],
  ])('refuses %s', async (email, expectedMessage) => {
    await submitText('Invite by e-mail', email);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('explains the rate limit', async () => {
    api.scriptReply('POST /shares', () => buildProblemResponse(429, 'rate_limited'));

    await submitText('Invite by e-mail', 'linus@example.test');

    expect(screen.getByRole('alert')).toHaveTextContent(/a lot of invitations/);
  });

  it('keeps the address after a refusal', async () => {
    api.scriptReply('POST /shares', () => buildProblemResponse(429, 'rate_limited'));

    await submitText('Invite by e-mail', 'linus@example.test');

    expect(screen.getByLabelText('Invite by e-mail')).toHaveDisplayValue('linus@example.test');
  });

  it('keeps a typed address when it is closed', async () => {
    await enterText('Invite by e-mail', 'linus@exam');

    await pressButton('Done');
    await pressButton('Share');

    expect(screen.getByLabelText('Invite by e-mail')).toHaveDisplayValue('linus@exam');
  });

  it('needs a connection', async () => {
    await act(async () => services.connectivity.setOnline(false));

    expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send invitation' })).toBeDisabled();
  });

  it('shows a failed role change', async () => {
    api.scriptReply(`PATCH /shares/${share.id}`, () => buildProblemResponse(500, 'internal_error'));

    await pressButton('Grace: Editor');
    await pressControl('radio', 'Viewer');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Something went wrong/);
  });

  it('removes nobody when the confirmation is cancelled', async () => {
    await pressButton('Grace: Editor');
    await pressButton('Remove access');

    await pressButton('Cancel');

    expect(api.listRequests(`DELETE /shares/${share.id}`)).toEqual([]);
  });
});
