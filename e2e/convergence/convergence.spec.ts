import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { TestAccount } from '../support/TestAccount';
import {
  findAccessErrors,
  findLostWrites,
  findMisplacedRecords,
  findRevertedRenames,
} from './invariants';
import { operationArbitrary, runOperation } from './operations';
import { SimulatedDevice } from './SimulatedDevice';

const OPERATION_COUNT = Number(process.env.CONVERGENCE_OPERATIONS ?? 500);
const SEED = Number(process.env.CONVERGENCE_SEED ?? 1);
/** Each round has new users, so that the edits collide on a few dozen records. */
const ROUND_LENGTH = Math.min(OPERATION_COUNT, 500);
const ROUND_COUNT = Math.ceil(OPERATION_COUNT / ROUND_LENGTH);
const ENTITY_TYPES = ['project', 'task', 'note', 'noteVersion', 'share'];

/** The records of a full sync, by `<entityType>:<id>`. */
async function fetchRecords(account) {
  const { changes } = await account.sendRequest('GET', '/sync');
  return Object.fromEntries(
    changes
      .filter(({ entityType, record }) => record && ENTITY_TYPES.includes(entityType))
      .map(({ entityType, record }) => [`${entityType}:${record.id}`, record]),
  );
}

function getDeviceRecords(device) {
  return Object.fromEntries(
    ENTITY_TYPES.flatMap(entityType =>
      device.listRecords(entityType).map(record => [`${entityType}:${record.id}`, record]),
    ),
  );
}

async function expectConvergence(device) {
  const expectedRecords = await fetchRecords(device.account);
  await expect.poll(() => getDeviceRecords(device)).toEqual(expectedRecords);
  device.services.connectivity.setOnline(false);
  await device.restartApp();
  expect(getDeviceRecords(device), 'records in device storage').toEqual(expectedRecords);
}

function expectInvariants(devices) {
  const serverRecords = Object.assign({}, ...devices.map(getDeviceRecords));
  for (const device of devices) {
    const accessErrors = findAccessErrors(serverRecords, getDeviceRecords(device), device.account);
    expect(accessErrors).toEqual({ leakedRecords: [], missingRecords: [] });
  }
  const acceptedPushes = devices.flatMap(device => device.proxy.acceptedPushes);
  const renames = devices.flatMap(device => device.renames);
  expect(findLostWrites(serverRecords, acceptedPushes), 'lost writes').toEqual([]);
  expect(findRevertedRenames(serverRecords, acceptedPushes, renames), 'reverted').toEqual([]);
  expect(findMisplacedRecords(serverRecords), 'misplaced records').toEqual([]);
  expect(devices.flatMap(device => device.proxy.serverErrors)).toEqual([]);
}

async function runRound(operations) {
  const accounts = await Promise.all(
    [1, 2].map(() => TestAccount.create({ locale: 'en', tz: 'UTC' })),
  );
  const devices = await Promise.all([accounts[0], ...accounts].map(SimulatedDevice.start));
  try {
    for (const [operationIndex, operation] of operations.entries()) {
      await runOperation(devices, operation, operationIndex);
      await yieldToEventLoop();
    }
    await Promise.all(devices.map(device => device.restoreNetwork()));
    await Promise.all(devices.map(expectConvergence));
    expectInvariants(devices);
  } finally {
    await Promise.all(devices.map(device => device.stop()));
  }
}

test(`three devices of two users converge after ${OPERATION_COUNT} operations`, async () => {
  test.setTimeout(test.info().timeout * ROUND_COUNT);
  const roundArbitrary = fc.array(operationArbitrary, {
    minLength: ROUND_LENGTH,
    maxLength: ROUND_LENGTH,
  });

  // Network timing differs between runs, so a failing round cannot be shrunk.
  const rounds = fc.sample(roundArbitrary, { seed: SEED, numRuns: ROUND_COUNT, unbiased: true });
  for (const [roundIndex, operations] of rounds.entries()) {
    await test.step(`seed ${SEED}, round ${roundIndex + 1}`, () => runRound(operations));
  }
});
