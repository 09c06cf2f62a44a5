import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildRecord } from '../../test-support/factories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../test-support/renderApp';

const LINK_URL = 'https://api.daykeel.test/booking/abc';

const link = buildRecord({
  slug: 'abc',
  url: LINK_URL,
  title: 'Intro call',
  durationMin: 30,
  fromDate: '2027-01-11',
  toDate: '2027-01-29',
  dayStart: '09:00',
  dayEnd: '17:00',
  tz: 'Pacific/Fiji',
  weekdays: ['MO', 'TU', 'WE', 'TH', 'FR'],
  minNoticeMin: 0,
  bufferMin: 0,
  active: true,
});

const buildBooking = (guestName, date, cancelledAt = null) =>
  buildRecord({
    linkId: link.id,
    eventId: null,
    start: `${date}T12:00:00.000Z`,
    end: `${date}T12:30:00.000Z`,
    guestName,
    guestContact: '555 0100',
    cancelledAt,
  });
const bookings = [
  buildBooking('Ada', '2027-01-14'),
  buildBooking('Ben', '2027-01-11'),
  buildBooking('Cleo', '2027-01-15', '2027-01-11T12:00:00.000Z'),
];
const CANCEL_ROUTE = `POST /bookings/${bookings[0].id}/cancel`;

let api, services;
beforeEach(async () => {
  ({ api, services } = await renderApp({ records: { bookingLink: [link], booking: bookings } }));
  await pressControl('tab', 'Calendar');
  await pressButton('Booking links');
});

const disconnectDevice = () => act(() => services.connectivity.setOnline(false));

it("copies a link's URL from the menu of its row", async () => {
  await fireEvent(screen.getByRole('button', { name: 'Intro call' }), 'longPress');

  await pressButton('Copy link');

  expect(services.clipboard.text).toBe(LINK_URL);
});

describe('the editor of a new link', () => {
  beforeEach(async () => {
    await pressButton('New link');
    await enterText('Title', 'Demo');
    await enterText('Your name', 'Sam');
  });

  it('creates the link with the chosen settings', async () => {
    await pressButton(/^Buffer/);
    await pressControl('radio', '15 min');
    await pressControl('checkbox', 'Fri');
    await enterText('Day ends', '13:00');

    await pressButton('Create link');

    expect(api.listRecords('bookingLink')[1]).toMatchObject({
      title: 'Demo',
      fromDate: '2027-01-12',
      dayEnd: '13:00',
      weekdays: ['MO', 'TU', 'WE', 'TH'],
      bufferMin: 15,
    });
  });

  it('saves the name of an account that had none', async () => {
    await pressButton('Create link');

    expect(api.listRecords('user')).toMatchObject([{ name: 'Sam' }]);
  });

  it('refuses daily hours that are shorter than the duration', async () => {
    await enterText('Day starts', '17:45');

    await pressButton('Create link');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'These hours must fit at least one meeting.',
    );
  });

  it('disables sharing of a link that was created offline', async () => {
    await disconnectDevice();

    await pressButton('Create link');

    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });
});

describe('a link', () => {
  beforeEach(() => pressButton('Intro call'));

  async function cancelBooking() {
    await pressButton('Ada');
    await pressButton('Cancel booking');
    await pressButton('Cancel booking');
  }

  it('groups its bookings by status', () => {
    expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
      'Intro call',
      'Upcoming · 1',
      'Past · 1',
      'Cancelled · 1',
    ]);
  });

  it('copies its URL', async () => {
    await pressButton('Copy');

    expect(services.clipboard.text).toBe(LINK_URL);
  });

  it('shares its URL', async () => {
    await pressButton('Share');

    expect(services.shareSheet.sharedTexts).toEqual([LINK_URL]);
  });

  it('opens its guest page', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();

    await pressButton('View as a guest');

    expect(openUrl).toHaveBeenCalledWith(LINK_URL);
  });

  it("names its time zone when that is not the user's", () => {
    expect(screen.getByText('Time zone: Fiji')).toBeOnTheScreen();
  });

  it('can be paused', async () => {
    await pressControl('switch', 'Accept bookings');

    expect(api.listRecords('bookingLink')).toMatchObject([{ active: false }]);
  });

  it("keeps another device's edit of a field that the editor did not change", async () => {
    await pressButton('Edit link');
    await enterText('Title', 'Demo');
    await enterText('Your name', 'Sam');
    api.setRecord('bookingLink', { ...link, bufferMin: 10, weekdays: ['SA'] });
    await advanceTime();

    await pressButton('Save');

    expect(api.listRecords('bookingLink')).toMatchObject([
      { title: 'Demo', bufferMin: 10, weekdays: ['SA'] },
    ]);
  });

  it('is restored by Undo after a deletion', async () => {
    await pressButton('Delete link');

    await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(screen.getByRole('button', { name: 'Intro call' })).toBeOnTheScreen();
  });

  it('cancels a booking after a confirmation', async () => {
    api.scriptReply(CANCEL_ROUTE, () => Response.json(bookings[0]));

    await cancelBooking();

    expect(await screen.findByText('Booking cancelled')).toBeOnTheScreen();
  });

  it('needs a connection to cancel a booking', async () => {
    await disconnectDevice();

    await cancelBooking();

    expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
  });
});
