import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { FakeServices } from '../../dev/fakes/FakeServices';
import { listDates } from '../../src/domain/dates';
import { buildEvent, buildTimes } from '../../test-support/eventFactories';
import { buildTask } from '../../test-support/factories';
import { advanceTime, pressButton, pressControl, renderApp } from '../../test-support/renderApp';

const event = buildEvent({ reminderMin: 10, location: 'Studio' });
const task = buildTask({ dueDate: '2027-01-12', dueTime: '17:00', reminderMin: 0 });

const appStateListeners = new Set();
beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

async function enterForeground() {
  await act(() => appStateListeners.forEach(listener => listener('active')));
  await advanceTime();
}

async function renderReminders(records, { isPermissionGranted = true } = {}) {
  const services = new FakeServices();
  services.pushService.isPermissionGranted = isPermissionGranted;
  const { api } = await renderApp({ records, services });
  await advanceTime();
  return { api, pushService: services.pushService };
}

describe('scheduling', () => {
  it('delivers the reminder of an event with its time and location', async () => {
    jest.setSystemTime(new Date('2027-01-12T09:49:55'));
    const { pushService } = await renderReminders({ event: [event] });
    pushService.onDeliver = jest.fn();

    await advanceTime(5000);

    expect(pushService.onDeliver).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Review', body: 'Today, 10:00 · Studio' }),
    );
  });

  it('schedules a reminder that is set on the task screen', async () => {
    const { pushService } = await renderReminders({ task: [{ ...task, reminderMin: null }] });
    await pressButton('Buy milk');

    await pressButton('Reminder: None');
    await pressControl('radio', '15 min before');
    await advanceTime();

    expect(await pushService.listScheduled()).toMatchObject([
      { id: task.id, triggerAtMs: Date.parse('2027-01-12T16:45') },
    ]);
  });

  it('moves the reminder with its event', async () => {
    const { api, pushService } = await renderReminders({ event: [event] });

    api.setRecord('event', { ...event, ...buildTimes('2027-01-13T12:00', '2027-01-13T13:00') });
    await advanceTime();

    expect(await pushService.listScheduled()).toMatchObject([
      { triggerAtMs: Date.parse('2027-01-13T11:50') },
    ]);
  });

  it('cancels the reminder of a task that another device completes', async () => {
    const { api, pushService } = await renderReminders({ task: [task] });

    api.setRecord('task', { ...task, status: 'done' });
    await advanceTime();

    expect(pushService.calls).toEqual(['register', `schedule ${task.id}`, `cancel ${task.id}`]);
  });

  it('keeps a reminder that the system is late to deliver', async () => {
    const { pushService } = await renderReminders({ event: [event] });
    jest.setSystemTime(new Date('2027-01-12T09:55'));

    await enterForeground();

    expect(pushService.calls).toEqual(['register', `schedule ${event.id}`]);
  });

  it('cancels every reminder on sign-out', async () => {
    const { pushService } = await renderReminders({ event: [event] });
    await pressButton('Settings');

    await pressButton('Sign out');

    expect(pushService.calls.at(-1)).toBe(`cancel ${event.id}`);
  });

  it('keeps reminders when the app is closed', async () => {
    const { pushService } = await renderReminders({ event: [event] });

    await screen.unmount();
    await advanceTime();

    expect(await pushService.listScheduled()).toHaveLength(1);
  });
});

describe('with 100 future reminders', () => {
  const tasks = listDates('2027-01-13', 100).map(dueDate => buildTask({ dueDate, reminderMin: 0 }));
  const listIds = records => records.map(record => record.id);

  it('schedules the earliest 60', async () => {
    const { pushService } = await renderReminders({ task: [...tasks].reverse() });

    expect(listIds(await pushService.listScheduled())).toEqual(listIds(tasks.slice(0, 60)));
  });

  it('refills the list on foreground', async () => {
    const { pushService } = await renderReminders({ task: tasks });
    jest.setSystemTime(new Date('2027-01-15T12:00'));

    await enterForeground();

    expect(listIds(await pushService.listScheduled())).toEqual(listIds(tasks.slice(3, 63)));
  });
});

it.each([
  ['event', event],
  ['task', task],
])('opens the %s of a pressed reminder', async (entityType, record) => {
  const { pushService } = await renderReminders({ [entityType]: [record] });
  const [reminder] = await pushService.listScheduled();

  await act(() => pushService.pressReminder(reminder));

  expect(await screen.findByDisplayValue(record.title)).toBeOnTheScreen();
});

describe('the permission', () => {
  const renderDenied = () => renderReminders({ event: [event] }, { isPermissionGranted: false });

  it('is not requested without a reminder', async () => {
    const { pushService } = await renderReminders({ event: [buildEvent()] });

    expect(pushService.calls).toEqual([]);
  });

  it('is requested once, and nothing is scheduled after a denial', async () => {
    const { pushService } = await renderDenied();

    await enterForeground();

    expect(pushService.calls).toEqual(['register']);
  });

  it('can be changed from the event after a denial', async () => {
    const { pushService } = await renderDenied();
    await pressButton(/^Review/);

    await pressButton('Open Settings');

    expect(pushService.calls).toContain('openSettings');
  });

  it('takes effect on return from the system settings', async () => {
    const { pushService } = await renderDenied();

    pushService.isPermissionGranted = true;
    await enterForeground();

    expect(await pushService.listScheduled()).toHaveLength(1);
  });
});
