import { fireEvent, screen } from '@testing-library/react-native';
import { buildProblemResponse } from '../../dev/fakes/FakeApi';
import { DAILY_PLAN_DEFAULTS } from '../../server/src/domain/planning';
import { createFakeApi } from '../../test-support/createFakeApi';
import { buildEvent, buildTimes } from '../../test-support/eventFactories';
import { buildRecord, buildTask } from '../../test-support/factories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../test-support/renderApp';

const getButton = name => screen.getByRole('button', { name });

async function renderCalendar(options) {
  const app = await renderApp(options);
  await pressControl('tab', 'Calendar');
  return app;
}

describe('the day view', () => {
  it('shows the end of an overnight event on the next day', async () => {
    const event = buildEvent(buildTimes('2027-01-12T22:00', '2027-01-13T02:00'));
    await renderCalendar({ records: { event: [event] } });

    await pressControl('radio', 'Wednesday, 13 January');

    expect(getButton('Review, 22:00 – 02:00')).toHaveStyle({ top: 0, height: 132 });
  });

  it('puts a timed task beside the event that it overlaps', async () => {
    const task = buildTask({ dueDate: '2027-01-12', dueTime: '10:30' });

    await renderCalendar({ records: { event: [buildEvent()], task: [task] } });

    expect(getButton('Buy milk, 10:30 · Task')).toHaveStyle({ left: '50%', width: '50%' });
  });

  it("shows a task of today's plan once, at its planned time", async () => {
    const task = buildTask({ dueDate: '2027-01-12', dueTime: '17:00' });
    const blocks = [{ start: '14:00', end: '14:45', taskId: task.id }];
    const plan = buildRecord({ ...DAILY_PLAN_DEFAULTS, date: '2027-01-12', blocks });

    await renderCalendar({ records: { task: [task], dailyPlan: [plan] } });

    expect(getButton(/^Buy milk/)).toHaveAccessibleName('Buy milk, 14:00 – 14:45 · Planned');
  });

  it('ends the block of a long task at midnight', async () => {
    const task = buildTask({ dueDate: '2027-01-12', dueTime: '23:00', estimateMin: 240 });

    await renderCalendar({ records: { task: [task] } });

    expect(getButton('Buy milk, 23:00 · Task')).toHaveStyle({ height: 66 });
  });

  it("marks the reminder of tomorrow's task", async () => {
    const task = buildTask({ dueDate: '2027-01-13', reminderMin: 1440 });

    await renderCalendar({ records: { task: [task] } });

    expect(getButton('Buy milk, 09:00 · Reminder')).toBeOnTheScreen();
  });

  it('opens a due task from the all-day row', async () => {
    await renderCalendar({ records: { task: [buildTask({ dueDate: '2027-01-12' })] } });

    await pressButton('1 task due');
    await pressButton('Buy milk');

    expect(screen.getByDisplayValue('Buy milk')).toBeOnTheScreen();
  });

  it('returns to today from a date chosen in the month picker', async () => {
    await renderCalendar();
    await pressButton('Go to date: January');
    await pressControl('radio', 'Friday, 29 January');

    await pressButton('Back to today');

    expect(screen.getByRole('radio', { name: 'Tuesday, 12 January' })).toBeChecked();
  });

  it('keeps the selected day while another tab is open', async () => {
    await renderCalendar();
    await pressControl('radio', 'Friday, 15 January');

    await pressControl('tab', 'Today');
    await pressControl('tab', 'Calendar');

    expect(screen.getByRole('radio', { name: 'Friday, 15 January' })).toBeChecked();
  });

  it('opens Capture with the selected day', async () => {
    await renderCalendar();
    await pressControl('radio', 'Friday, 15 January');

    await pressButton('Capture');

    expect(screen.getByText('Fri 15 Jan')).toBeOnTheScreen();
  });

  it('starts a new event at the pressed half hour', async () => {
    await renderCalendar();
    const label = 'New event: Tuesday, 12 January';

    await fireEvent(getButton(label), 'pressIn', { nativeEvent: { locationY: 970 } });
    await pressButton(label);

    expect(screen.getByLabelText('Start time')).toHaveDisplayValue('14:30');
  });
});

describe('the week view', () => {
  const listBars = text => screen.getAllByText(text, { includeHiddenElements: true });

  it('puts two overlapping events side by side', async () => {
    const call = buildEvent({
      ...buildTimes('2027-01-12T10:30', '2027-01-12T11:30'),
      title: 'Call',
    });
    await renderCalendar({ records: { event: [buildEvent(), call] } });

    await pressButton('Week view');

    expect(getButton('Call, 10:30 – 11:30')).toHaveStyle({ left: '50%', width: '50%' });
  });

  it('opens an overlapping event that does not fit from the list behind its count', async () => {
    const event = ['Review', 'Call', 'Lunch'].map(title => buildEvent({ title }));
    await renderCalendar({ records: { event } });
    await pressButton('Week view');

    await pressButton('2 more from 10:00');
    await pressButton('Lunch');

    expect(screen.getByDisplayValue('Lunch')).toBeOnTheScreen();
  });

  it('says how to add an event when the week is empty', async () => {
    await renderCalendar();

    await pressButton('Week view');

    expect(screen.getByText('Nothing planned. Tap a time to add an event.')).toBeOnTheScreen();
  });

  it('draws one bar for a multi-day event', async () => {
    await renderCalendar({
      records: { event: [buildEvent(buildTimes('2027-01-13', '2027-01-16'))] },
    });

    await pressButton('Week view');

    expect(listBars('Review')).toHaveLength(1);
  });

  it('counts the all-day events that do not fit', async () => {
    const event = Array.from({ length: 5 }, () =>
      buildEvent(buildTimes('2027-01-13', '2027-01-14')),
    );
    await renderCalendar({ records: { event } });

    await pressButton('Week view');

    expect(listBars('+2')).toHaveLength(1);
  });
});

it('leads to Reconnect when Google has revoked the grant', async () => {
  const api = createFakeApi();
  api.capabilities.googleCalendar = true;
  api.setRecord('googleConnection', buildRecord({ id: api.user.id, status: 'reconnect_required' }));
  await renderCalendar({ api });

  await pressButton('Reconnect Google Calendar');

  expect(getButton('Reconnect')).toBeOnTheScreen();
});

describe('holidays', () => {
  const COUNTRIES = [
    { code: 'MX', name: 'México' },
    { code: 'ES', name: 'Spain' },
  ];

  it('shows cached holidays when the request fails after a restart', async () => {
    const api = createFakeApi({ user: { holidayCountry: 'TZ' } });
    const items = [{ country: 'TZ', date: '2027-01-12', name: 'Revolution Day' }];
    api.scriptReply('GET /holidays', () => Response.json({ items }));
    const app = await renderCalendar({ api });
    await screen.unmount();
    api.scriptReply('GET /holidays', () => buildProblemResponse(500, 'internal_error'));

    await renderCalendar(app);

    expect(getButton('Revolution Day, Public holiday')).toBeOnTheScreen();
  });

  it('saves a country that was found without its accent', async () => {
    const { api } = await renderApp();
    api.scriptReply('GET /holidays/countries', () => Response.json({ items: COUNTRIES }));
    await pressButton('Settings');
    await pressButton('Holidays: None');

    await enterText('Search countries', 'mexi');
    await pressControl('radio', 'México');

    expect(api.listRecords('user')).toMatchObject([{ holidayCountry: 'MX' }]);
  });
});

it('saves a workday only once its end follows its start', async () => {
  const { api } = await renderApp();
  await pressButton('Settings');

  await enterText('Workday starts', '19:00');
  await advanceTime();
  await enterText('Workday ends', '23:00');
  await advanceTime();

  expect(api.listRequests('POST /sync')).toMatchObject([
    { body: { mutations: [{ fields: { workdayStart: '19:00', workdayEnd: '23:00' } }] } },
  ]);
});

describe('the schedule on Today', () => {
  it("lists the day's events in order", async () => {
    const event = [
      buildEvent(),
      buildEvent(buildTimes('2027-01-13T10:00', '2027-01-13T11:00')),
      buildEvent(buildTimes('2027-01-11T22:00', '2027-01-12T02:00')),
      buildEvent(buildTimes('2027-01-12', '2027-01-13')),
    ];

    await renderApp({ records: { event } });

    expect(screen.getAllByRole('button', { name: /^Review/ })).toEqual([
      getButton('Review, All day'),
      getButton('Review, Until 02:00'),
      getButton('Review, 10:00 11:00'),
    ]);
  });

  it('marks an event that a guest booked', async () => {
    const event = buildEvent();

    await renderApp({ records: { event: [event], booking: [buildRecord({ eventId: event.id })] } });

    expect(screen.getByText('Booked through your link')).toBeOnTheScreen();
  });
});
