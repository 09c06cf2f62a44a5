import type { ApiClient } from '../../api/ApiClient';

/** Makes the server pull from Google. The events then arrive through sync. */
export async function pullGoogleCalendar(api: ApiClient): Promise<void> {
  await api.sendRequest((client, signal) => client.POST('/google/pull', { signal }));
}
