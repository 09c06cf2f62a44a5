import { DEMO_EVENTS, type DemoEventTime } from './demo-events.js';
import type { DemoWorkspace } from './demo-workspace.js';

export async function seedEvents({ owner, projectIds }: DemoWorkspace): Promise<void> {
  const resolveTime = ([dayOffset, time]: DemoEventTime): string =>
    time ? owner.getInstant(dayOffset, time) : owner.getDate(dayOffset);

  await owner.sendRequest('PATCH', '/account', {
    holidayCountry: owner.translateText(['GB', 'RU', 'ES']),
  });
  for (const { title, start, end, location, notes, project, ...fields } of DEMO_EVENTS) {
    await owner.createRecord('/events', {
      ...fields,
      title: owner.translateText(title),
      start: resolveTime(start),
      end: resolveTime(end),
      location: location && owner.translateText(location),
      notes: notes && owner.translateText(notes),
      projectId: project && projectIds[project],
    });
  }
}
