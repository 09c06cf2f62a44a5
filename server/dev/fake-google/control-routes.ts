import { Router } from 'express';
import type { FakeGoogleServer } from './fake-google-server.js';

/** Lets a browser test act as the owner of the Google account `body.email`. */
export function createGoogleControlRouter(google: FakeGoogleServer): Router {
  return Router()
    .post('/list-events', ({ body }, response) => {
      response.json(google.getAccount(body.email).calendar.listActiveEvents());
    })
    .post('/insert-event', ({ body }, response) => {
      response.json(google.getAccount(body.email).calendar.insertEvent(body.event));
    })
    .post('/delete-event', ({ body }, response) => {
      google.getAccount(body.email).calendar.deleteEvent(body.eventId);
      response.sendStatus(204);
    })
    .post('/revoke-grant', ({ body }, response) => {
      google.getAccount(body.email).revokeGrant();
      response.sendStatus(204);
    });
}
