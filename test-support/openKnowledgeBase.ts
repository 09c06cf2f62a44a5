import { pressButton, pressControl, renderApp } from './renderApp';

/** Renders the app with `base` and its `items`, and opens the base. */
export async function openKnowledgeBase(base, items = [], { records, user } = {}) {
  const app = await renderApp({
    user,
    records: { knowledgeBase: [base], knowledgeItem: items, ...records },
  });
  app.api.serverFieldDefaults.knowledgeItem = {
    indexStatus: 'pending',
    indexReason: null,
    mime: null,
    pageCount: null,
    durationSec: null,
  };
  await pressControl('tab', 'Library');
  await pressButton(base.name);
  return app;
}
