import { getEventListeners } from 'node:events';
import { createServer } from 'node:http';
import { createConnection } from 'node:net';
import { gzipSync } from 'node:zlib';
import express from 'express';
import { globalHttpAgent } from 'request-filtering-agent';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { listenOnLoopback } from '../../dev/loopback.js';
import { buildPdf } from '../../dev/sample-files/build-pdf.js';
import { createTestBase } from '../support/test-base.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const handleRequest = vi.fn();
const site = createServer(express().use((request, response) => handleRequest(request, response)));
let base, sitePort, siteUrl;

beforeAll(async () => {
  sitePort = await listenOnLoopback(site);
  siteUrl = `http://127.0.0.1:${sitePort}`;
});
beforeEach(async () => {
  handleRequest.mockReset();
  base = await createTestBase(server);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => site.close());

/** Stands in for a connection to a public host. */
const connectToSite = () => createConnection(sitePort, '127.0.0.1');

function serveResponse(sendResponse) {
  handleRequest.mockImplementation((_request, response) => sendResponse(response));
}

describe('the address filter', () => {
  it.each(['127.0.0.1', 'localhost'])('refuses host %s without a request', async host => {
    const item = await base.indexLink(`http://${host}:${sitePort}`);

    expect(item).toMatchObject({ indexStatus: 'failed', indexReason: 'link_blocked' });
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('refuses a redirect to a loopback address', async () => {
    vi.spyOn(globalHttpAgent, 'createConnection').mockImplementationOnce(connectToSite);
    serveResponse(response => response.redirect(`${siteUrl}/private`));

    const item = await base.indexLink(siteUrl);

    expect(item.indexReason).toBe('link_blocked');
    expect(handleRequest).toHaveBeenCalledTimes(1);
  });
});

describe('a public link', () => {
  beforeEach(() => {
    vi.spyOn(globalHttpAgent, 'createConnection').mockImplementation(connectToSite);
  });

  it("is indexed by an article's title and body", async () => {
    const text = 'The studio has six tables, a sink and daylight. '.repeat(20).trim();
    serveResponse(response =>
      response.send(
        `<html><head><title>Old Mill</title></head><body><div class="sidebar">Subscribe</div><article><p>${text}</p></article></body></html>`,
      ),
    );

    expect(await base.indexLink(siteUrl)).toMatchObject({
      indexStatus: 'ready',
      title: 'Old Mill',
      text,
    });
  });

  it('is decoded by the charset of its Content-Type', async () => {
    serveResponse(response =>
      response
        .type('text/html; charset=windows-1251')
        .send(Buffer.from('<p>\xce\xf2\xf7\xb8\xf2', 'latin1')),
    );

    expect((await base.indexLink(siteUrl)).text).toBe('Отчёт');
  });

  it('is indexed by page if it is a PDF', async () => {
    const pdf = await buildPdf([{}, { text: 'Deposit' }]);
    serveResponse(response => response.type('application/octet-stream').send(pdf));

    expect(await base.indexLink(siteUrl)).toMatchObject({
      mime: 'application/pdf',
      pageCount: 2,
      sections: [{ text: 'Deposit', page: 2 }],
    });
  });

  it('follows at most five redirects', async () => {
    serveResponse(response => response.redirect('/next'));

    expect((await base.indexLink(siteUrl)).indexReason).toBe('link_unreachable');
    expect(handleRequest).toHaveBeenCalledTimes(6);
  });

  it('fails if the page exceeds 10 MB after decompression', async () => {
    const body = gzipSync(`<!--${' '.repeat(10 * 1024 * 1024)}-->`);
    serveResponse(response => response.type('html').set('Content-Encoding', 'gzip').send(body));

    expect((await base.indexLink(siteUrl)).indexReason).toBe('too_large');
  });

  it('fails if the body is incomplete at the timeout', async () => {
    const timeout = new AbortController();
    vi.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
    serveResponse(response => response.write('<p>', () => timeout.abort()));

    expect((await base.indexLink(siteUrl)).indexReason).toBe('link_unreachable');
  });

  it('stops listening for the timeout once the page is read', async () => {
    const timeout = new AbortController();
    vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeout.signal);
    serveResponse(response => response.send('<p>Opening hours</p>'));

    await base.indexLink(siteUrl);

    expect(getEventListeners(timeout.signal, 'abort')).toEqual([]);
  });

  it('does not index an error page', async () => {
    serveResponse(response => response.status(404).send('Not found'));

    expect(await base.indexLink(siteUrl)).toMatchObject({
      indexStatus: 'failed',
      indexReason: 'link_unreachable',
      text: '',
    });
  });

  it('is fetched again on retry', async () => {
    serveResponse(response => response.sendStatus(503));
    const item = await base.indexLink(siteUrl);
    serveResponse(response => response.send('<p>Open again</p>'));

    await base.user.http.post(`/knowledge-items/${item.id}/retry`).expect(200);

    expect(await base.getIndexedItem(item)).toMatchObject({
      indexStatus: 'ready',
      indexReason: null,
      text: 'Open again',
    });
  });
});
