import { beforeEach, expect, it, vi } from 'vitest';
import { startWorker } from '../../src/bootstrap.js';
import { SearchUpdatesRepository } from '../../src/search/search-updates.repository.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer({ LOG_LEVEL: 'silent' });
let user, worker;
beforeEach(async () => {
  user = await server.createUser();
  worker = await startWorker(server.config);
  return () => worker.close();
});

async function searchTitles(query) {
  const { body } = await user.http.post('/search').send({ query }).expect(200);
  return body.results.map(result => result.title);
}

it('indexes a write in a running worker', async () => {
  await user.createRecord('/tasks', { title: 'Buy paper' });

  await expect.poll(() => searchTitles('paper')).toEqual(['Buy paper']);
});

it('continues indexing after a failed batch', async () => {
  vi.spyOn(worker.get(SearchUpdatesRepository), 'takeOldest').mockRejectedValueOnce(
    new Error('Connection terminated'),
  );

  await user.createRecord('/tasks', { title: 'Buy paper' });

  await expect.poll(() => searchTitles('paper')).toEqual(['Buy paper']);
});
