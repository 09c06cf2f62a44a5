import { screen } from '@testing-library/react-native';
import { buildBase, buildItem } from '../../test-support/knowledgeFactories';
import { openKnowledgeBase } from '../../test-support/openKnowledgeBase';
import { advanceTime, enterText, pressButton } from '../../test-support/renderApp';

const base = buildBase();
const otherBase = buildBase({ name: 'Recipes' });
const pendingItem = buildItem(base, { indexStatus: 'pending' });

async function searchBase(items) {
  const app = await openKnowledgeBase(base, items, {
    records: { knowledgeBase: [base, otherBase] },
  });
  app.api.scriptReply('POST /search', () => Response.json({ results: [] }));
  await pressButton('Search this base');
  await enterText('Search this base', 'deposit');
  await advanceTime();
  await advanceTime();
  return app;
}

it('says that an item is not indexed yet when nothing matches', async () => {
  await searchBase([pendingItem]);

  expect(screen.getByText(/Some items aren’t ready for search yet/)).toBeOnTheScreen();
});

it('ignores a pending item of another base', async () => {
  await searchBase([buildItem(base), buildItem(otherBase, { indexStatus: 'pending' })]);

  expect(screen.getByText('Check the spelling or try other words.')).toBeOnTheScreen();
});

it('searches again when an item has been indexed', async () => {
  const { api } = await searchBase([pendingItem]);

  api.setRecord('knowledgeItem', { ...pendingItem, indexStatus: 'ready' });
  await advanceTime();

  expect(api.listRequests('POST /search')).toHaveLength(2);
});
