import { v4 as createUuid } from 'uuid';
import { PROJECT_DEFAULTS } from '../server/src/domain/project-defaults';
import { TASK_DEFAULTS } from '../server/src/domain/task-defaults';

export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const OTHER_USER_ID = '00000000-0000-4000-8000-000000000002';

const CREATED_AT = '2027-01-10T12:00:00.000Z';

export function buildRecord(fields) {
  return {
    id: createUuid(),
    ownerId: USER_ID,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deletedAt: null,
    ...fields,
  };
}

export function buildUser(overrides = {}) {
  return {
    id: USER_ID,
    email: 'ada@example.test',
    name: '',
    locale: 'en',
    tz: 'UTC',
    isOnboarded: true,
    aiEnabled: true,
    aiConsentCategories: [],
    aiConsentAt: null,
    tier: 'free',
    tierExpiresAt: null,
    pausedTiers: [],
    holidayCountry: null,
    workdayStart: '09:00',
    workdayEnd: '18:00',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildUsage(overrides = {}) {
  return {
    id: USER_ID,
    tier: 'free',
    month: '2027-01',
    resetsAt: '2027-02-01T00:00:00.000Z',
    aiRequests: 0,
    transcriptionMinutes: 0,
    storageMb: 0,
    limits: { aiRequests: 50, transcriptionMinutes: 30, storageMb: 500 },
    ...overrides,
  };
}

export function buildProject(overrides = {}) {
  return buildRecord({ ...PROJECT_DEFAULTS, title: 'Website', ...overrides });
}

export function buildTask(overrides = {}) {
  return buildRecord({
    ...TASK_DEFAULTS,
    title: 'Buy milk',
    sortOrder: 0,
    completedAt: null,
    ...overrides,
  });
}
