import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildEvent, buildTimes } from '../../test-support/eventFactories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../test-support/renderApp';

async function openEvent(overrides) {
  const { api } = await renderApp({ records: { event: [buildEvent(overrides)] } });
  await pressButton(/^Review/);
  return api;
}

async function openNewEvent() {
  const { api } = await renderApp();
  await pressControl('tab', 'Calendar');
  await pressButton('New event: Tuesday, 12 January');
  return api;
}

describe('a new event', () => {
  it('is saved with the entered fields', async () => {
    const api = await openNewEvent();

    await enterText('Title', ' Dentist ');
    await enterText('Location', 'High Street');
    await enterText('Start time', '15:00');
    await pressButton('Show as: Busy');
    await pressControl('radio', /^Free/);
    await pressButton('Add event');

    expect(api.listRecords('event')).toMatchObject([
      {
        ...buildTimes('2027-01-12T15:00', '2027-01-12T16:00'),
        title: 'Dentist',
        location: 'High Street',
        notes: null,
        isBusy: false,
      },
    ]);
  });

  it('is shown in the calendar when it was moved to another day', async () => {
    await openNewEvent();
    await enterText('Title', 'Dentist');
    await pressButton('Start date: Today');
    await pressControl('radio', 'Friday, 29 January');

    await pressButton('Add event');

    expect(screen.getByRole('button', { name: /^Dentist/ })).toBeOnTheScreen();
  });

  it('requires a title', async () => {
    await openNewEvent();

    await pressButton('Add event');

    expect(screen.getByRole('alert')).toHaveTextContent('Give the event a title.');
  });

  it('asks before discarding input', async () => {
    await openNewEvent();
    await enterText('Title', 'Dentist');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a saved event', () => {
  it('saves a title that is typed just before leaving', async () => {
    const api = await openEvent();

    await enterText('Title', 'Final review');
    await pressButton('Back');
    await advanceTime();

    expect(api.listRecords('event')).toMatchObject([{ title: 'Final review' }]);
  });

  it('gets its times back when all-day is switched on and off', async () => {
    const times = buildTimes('2027-01-12T14:15', '2027-01-12T16:00');
    const api = await openEvent(times);

    await pressControl('switch', 'All day');
    await pressControl('switch', 'All day');

    expect(api.listRecords('event')).toMatchObject([times]);
  });

  it('refuses an end date before the start', async () => {
    await openEvent();

    await pressButton('End date: Today');
    await pressControl('radio', 'Monday, 11 January');

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t end before it starts/);
  });

  it('opens a link from its notes', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await openEvent({ notes: 'Join at https://meet.example.test/abc' });

    await pressButton('Open link: meet.example.test');

    expect(openUrl).toHaveBeenCalledWith('https://meet.example.test/abc');
  });

  it('leaves Today when it is deleted', async () => {
    await openEvent();

    await pressButton('Delete event');

    expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();
  });

  it('offers only the reminder and the project when it is read-only', async () => {
    await openEvent({ source: 'google', isReadOnly: true });

    expect(screen.getAllByRole('button')).toEqual(
      ['Back', 'Reminder: None', 'Project: No project'].map(name =>
        screen.getByRole('button', { name }),
      ),
    );
  });
});
