import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildBase, buildItem, buildItemLink } from '../../test-support/knowledgeFactories';
import { buildMedia, scriptMediaUrl } from '../../test-support/media';
import { buildNote } from '../../test-support/noteFactories';
import { openKnowledgeBase } from '../../test-support/openKnowledgeBase';
import { advanceTime, pressButton, pressControl } from '../../test-support/renderApp';

const base = buildBase();
const media = buildMedia({ fileName: 'Contract.pdf', kind: 'document' });
const note = buildNote({ lines: ['[x] Book the hall'] });
const linkedItem = buildItem(base, { title: 'Menu' });
const TRANSCRIPT = [
  { text: 'Welcome.', page: null, startSec: 0 },
  { text: 'We can refund it.', page: null, startSec: 768 },
];

/** Opens the base of an item whose file and text the API serves. */
async function arrangeItem(fields) {
  const item = buildItem(base, { mediaId: media.id, ...fields });
  const records = { media: [media], note: [note], itemLink: [buildItemLink(item, linkedItem)] };
  const { api, services } = await openKnowledgeBase(base, [item, linkedItem], { records });
  const scriptText = getPage =>
    api.scriptReply(`GET /knowledge-items/${item.id}/text`, () => Response.json(getPage()));
  scriptMediaUrl(api, media);
  scriptText(() => ({ items: TRANSCRIPT, nextCursor: null }));
  return { services, scriptText };
}

function throwNetworkError() {
  throw new TypeError('Network request failed');
}

describe('a PDF', () => {
  let services;
  beforeEach(async () => {
    ({ services } = await arrangeItem({ mime: 'application/pdf' }));
  });

  it('shows the page in view', async () => {
    await pressButton('Contract');

    await fireEvent(screen.getByTestId('pdf-view'), 'pageChange', { page: 3, pageCount: 12 });

    expect(screen.getByText('Page 3 of 12')).toBeOnTheScreen();
  });

  it('loads again after an error', async () => {
    await pressButton('Contract');
    await fireEvent(screen.getByTestId('pdf-view'), 'error');

    await pressButton('Retry');

    expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    await act(() => services.connectivity.setOnline(false));

    await pressButton('Contract');

    expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
  });

  it('opens offline after it was seen once', async () => {
    await pressButton('Contract');
    await pressButton('Back');
    await act(() => services.connectivity.setOnline(false));

    await pressButton('Contract');

    expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
  });

  it('is shared as a file', async () => {
    await pressButton('Contract');

    await pressButton('More');
    await pressButton('Share or open in…');

    expect(services.shareSheet.sharedFiles).toMatchObject([{ name: 'Contract.pdf' }]);
  });
});

describe('audio', () => {
  let playbacks;
  beforeEach(async () => {
    const { services } = await arrangeItem({ type: 'audio', durationSec: 1450 });
    ({ playbacks } = services.audioPlayer);
    await pressButton('Contract');
    await pressButton('12:48 We can refund it.');
    await act(() => playbacks[0].request.onProgress(770, 1450));
  });

  it('plays from a pressed timestamp', () => {
    expect(playbacks).toMatchObject([{ state: 'playing', positionSec: 768 }]);
  });

  it('seeks in the loaded file for another timestamp', async () => {
    await pressButton('0:00 Welcome.');

    expect(playbacks).toMatchObject([{ state: 'playing', positionSec: 0 }]);
  });

  it('resumes where it was paused', async () => {
    await pressButton('Pause');
    await pressButton('Play');

    expect(playbacks).toMatchObject([{ state: 'playing', positionSec: 770 }]);
  });

  it('changes its speed', async () => {
    await pressButton('Speed: 1×');

    expect(playbacks[0].speed).toBe(1.25);
  });

  it('seeks with a screen reader', async () => {
    await fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(playbacks[0].positionSec).toBe(785);
  });

  it('starts over after its end', async () => {
    await act(() => playbacks[0].request.onEnd());

    await pressButton('Play');

    expect(playbacks[1]).toMatchObject({ state: 'playing', positionSec: 0 });
  });

  it('continues at its position after an error', async () => {
    await act(() => playbacks[0].request.onError());

    await pressButton('Retry');

    expect(playbacks[1]).toMatchObject({ state: 'playing', positionSec: 770 });
  });

  it.each([
    ['Menu', 'paused'],
    ['Back', 'stopped'],
  ])('after the user presses %s it is %s', async (buttonName, expectedState) => {
    await pressButton(buttonName);

    expect(playbacks[0].state).toBe(expectedState);
  });
});

it.each(['audio', 'video'])('says once that %s needs a connection', async type => {
  const { services, scriptText } = await arrangeItem({ type });
  await act(() => services.connectivity.setOnline(false));
  scriptText(throwNetworkError);

  await pressButton('Contract');

  expect(screen.getAllByText(/^Needs connection/)).toHaveLength(1);
});

it('plays a video from a pressed timestamp', async () => {
  await arrangeItem({ type: 'video' });
  await pressButton('Contract');

  await pressButton('12:48 We can refund it.');

  expect(screen.getByTestId('video-view')).toHaveTextContent('playing from 768');
});

it('mounts no video view during a recording', async () => {
  await arrangeItem({ type: 'video' });
  await pressButton('Back');
  await pressControl('radio', /^Recordings/);
  await pressButton('Record a meeting');
  await pressButton('Start recording');
  await pressButton('Minimize');
  await pressControl('radio', /^Knowledge/);
  await pressButton('Venues');

  await pressButton('Contract');

  expect(screen.getByText('Pause the recording to play audio.')).toBeOnTheScreen();
  expect(screen.queryByTestId('video-view')).toBeNull();
});

describe('extracted text', () => {
  it('is loaded a page at a time', async () => {
    const { scriptText } = await arrangeItem({ mime: 'text/plain' });
    const pages = [
      { items: [{ text: 'First part', page: null, startSec: null }], nextCursor: '1' },
      { items: [{ text: 'Second part', page: null, startSec: null }], nextCursor: null },
    ];
    scriptText(() => pages.shift());
    await pressButton('Contract');

    await pressButton('Show more');

    expect(screen.getAllByText(/ part$/)).toHaveLength(2);
    expect(screen.queryByRole('button', { name: 'Show more' })).toBeNull();
  });

  async function openTextOffline() {
    const { services, scriptText } = await arrangeItem({ mime: 'text/plain' });
    await act(() => services.connectivity.setOnline(false));
    scriptText(throwNetworkError);
    await pressButton('Contract');
    return { services, scriptText };
  }

  it('needs a connection', async () => {
    await openTextOffline();

    expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
  });

  it('loads after a reconnect', async () => {
    const { services, scriptText } = await openTextOffline();

    scriptText(() => ({ items: TRANSCRIPT, nextCursor: null }));
    await act(() => services.connectivity.setOnline(true));
    await advanceTime();

    expect(screen.getByText('Welcome.')).toBeOnTheScreen();
  });
});

it('opens a link in the browser', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await arrangeItem({ type: 'link', mediaId: null, url: 'https://example.test/menu' });
  await pressButton('Contract');

  await pressButton('Open link');

  expect(openUrl).toHaveBeenCalledWith('https://example.test/menu');
});

it("shows the content of a note item's note", async () => {
  await arrangeItem({ type: 'note', mediaId: null, noteId: note.id });

  await pressButton('Outline');

  expect(screen.getByRole('checkbox', { name: 'Book the hall' })).toBeChecked();
});

it('opens the editor from a note item', async () => {
  await arrangeItem({ type: 'note', mediaId: null, noteId: note.id });
  await pressButton('Outline');

  await pressButton('Edit note');

  expect(screen.getByLabelText('Note title')).toHaveDisplayValue('Outline');
});
