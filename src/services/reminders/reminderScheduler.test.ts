import { waitFor } from '@testing-library/react-native';
import { runInThisContext } from 'node:vm';
import { AppState } from 'react-native';
import { addDays, toLocalDate } from '../../../domain/dates/localDate.ts';
import {
  buildDoseEntry,
  buildMedication,
  buildRevision,
} from '../../../domain/medications/testing/medicationFactories.ts';
import { buildRegistration } from '../../../dev/testing/factories';
import { addMemberPhone, createTestPhone } from '../../../dev/testing/testPhone';
import { refreshReminders } from './refreshReminders';
import { createRescheduleTask, startReminderScheduler } from './reminderScheduler';
import { getReminderSettingsKey } from './reminderSettings';
import { useReminderStatusStore } from './reminderStatusStore';

const FIRST_DATE = addDays(toLocalDate(new Date()), 2);
const MEDICATION = buildMedication({ startDate: FIRST_DATE });
const WAIT_OPTIONS = { timeout: 30_000 };

// A test's `process.env` is a copy; only the outer one sets the time zone.
const OUTER_ENVIRONMENT = runInThisContext('process.env');
const ORIGINAL_TIME_ZONE = OUTER_ENVIRONMENT.TZ;

afterEach(() => {
  if (ORIGINAL_TIME_ZONE === undefined) delete OUTER_ENVIRONMENT.TZ;
  else OUTER_ENVIRONMENT.TZ = ORIGINAL_TIME_ZONE;
});

function createFakeReminders() {
  const reminders = {
    pending: [],
    getPermission: async () => ({ canNotify: true, canUseExactAlarms: true }),
    replaceSchedule: jest.fn(async ({ notifications }) => {
      reminders.pending = notifications;
    }),
  };
  return reminders;
}

async function createPhoneWithReminder(profile) {
  const testPhone = await createTestPhone({
    profile,
    records: [{ collection: 'medications', fields: MEDICATION }],
  });
  const { account, profileId, recordIds: medicationIds } = testPhone;
  await account.saveSetting(getReminderSettingsKey(profileId), {
    medicationIds,
    sampleSchedule: null,
  });
  return { ...testPhone, medicationId: medicationIds[0], reminders: createFakeReminders() };
}

function waitForFirstReminder(reminders, time) {
  return waitFor(
    () => expect(reminders.pending[0]?.id).toContain(`${FIRST_DATE}/${time}`),
    WAIT_OPTIONS,
  );
}

describe('startReminderScheduler', () => {
  let stopScheduler;

  async function startScheduledPhone() {
    const testPhone = await createPhoneWithReminder();
    stopScheduler = startReminderScheduler(testPhone.phone.client, testPhone.reminders);
    await waitForFirstReminder(testPhone.reminders, '08:30');
    return testPhone;
  }

  afterEach(() => stopScheduler());

  it('names the profile', async () => {
    const { reminders } = await startScheduledPhone();

    expect(reminders.pending[0].body).toContain('Maya');
  });

  it('names no medication', async () => {
    const { reminders } = await startScheduledPhone();

    expect(JSON.stringify(reminders.pending)).not.toMatch(/sapropterin|100 mg/i);
  });

  it('reschedules after an edit', async () => {
    const { account, profileId, medicationId, reminders } = await startScheduledPhone();
    const revisions = [buildRevision({ timing: { kind: 'daily', times: ['09:15'] } })];

    await account.records.saveRecord(
      profileId,
      'medications',
      { ...MEDICATION, revisions },
      medicationId,
    );

    await waitForFirstReminder(reminders, '09:15');
  });

  it("cancels a reminder when a pull brings another member's dose", async () => {
    const testPhone = await startScheduledPhone();
    const { account, profileId, medicationId, reminders } = testPhone;
    const member = (await addMemberPhone(testPhone)).account;
    const entry = buildDoseEntry({ medicationId, localDate: FIRST_DATE });
    await member.records.saveRecord(profileId, 'dose-entries', entry);
    await member.sync.syncNow();

    await account.sync.syncNow();

    await waitForFirstReminder(reminders, '12:30');
  });

  it('reads the permission again on foreground', async () => {
    const { reminders } = await startScheduledPhone();
    const permission = { canNotify: false, canUseExactAlarms: true };
    reminders.getPermission = async () => permission;

    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
    await handleAppStateChange('active');

    expect(useReminderStatusStore.getState().permission).toEqual(permission);
  });

  it('cancels every reminder on sign-out', async () => {
    const { phone, reminders } = await startScheduledPhone();

    await phone.client.signOut();

    await waitFor(() => expect(reminders.pending).toEqual([]), WAIT_OPTIONS);
  });
});

describe('createRescheduleTask', () => {
  it('addresses a patient in the second person', async () => {
    const { birthDate } = buildRegistration();
    const { phone, reminders } = await createPhoneWithReminder({ birthDate });

    await createRescheduleTask(phone.client, reminders)();

    expect(reminders.pending[0].body).toMatch(/^You have a dose due/);
  });

  it("schedules nothing on another member's phone", async () => {
    const testPhone = await createPhoneWithReminder();
    const memberPhone = await addMemberPhone(testPhone);

    await createRescheduleTask(memberPhone.client, testPhone.reminders)();

    expect(testPhone.reminders.replaceSchedule.mock.lastCall[0].notifications).toEqual([]);
  });

  it('does not apply an unchanged schedule again', async () => {
    const { phone, reminders } = await createPhoneWithReminder();
    const reschedule = createRescheduleTask(phone.client, reminders);

    await reschedule();
    await reschedule();

    expect(reminders.replaceSchedule).toHaveBeenCalledTimes(1);
  });

  it('keeps the wall-clock time after a time zone change', async () => {
    const { phone, reminders } = await createPhoneWithReminder();
    const reschedule = createRescheduleTask(phone.client, reminders);
    OUTER_ENVIRONMENT.TZ = 'UTC';
    await reschedule();

    OUTER_ENVIRONMENT.TZ = 'Asia/Kolkata';
    await reschedule();

    const firstFireTimes = reminders.replaceSchedule.mock.calls.map(
      ([{ notifications }]) => notifications[0].fireAt,
    );
    expect(firstFireTimes).toEqual([`${FIRST_DATE}T08:30:00.000Z`, `${FIRST_DATE}T03:00:00.000Z`]);
  });

  it('reports a failure', async () => {
    const { phone, reminders } = await createPhoneWithReminder();
    reminders.replaceSchedule.mockRejectedValueOnce(new Error('native module failure'));

    await createRescheduleTask(phone.client, reminders)();

    expect(useReminderStatusStore.getState().hasFailed).toBe(true);
  });

  it('recovers on the run after a failure', async () => {
    const { phone, reminders } = await createPhoneWithReminder();
    const reschedule = createRescheduleTask(phone.client, reminders);
    reminders.replaceSchedule.mockRejectedValueOnce(new Error('native module failure'));
    await reschedule();

    await reschedule();

    expect(useReminderStatusStore.getState().hasFailed).toBe(false);
    expect(reminders.pending).toHaveLength(64);
  });
});

describe('refreshReminders', () => {
  it('replaces the reminders with a notice when the session has expired', async () => {
    const { server, phone, reminders } = await createPhoneWithReminder();
    server.accounts.endSessions();

    await refreshReminders(phone.client, reminders);

    expect(reminders.pending).toMatchObject([{ title: 'Reminders have stopped' }]);
  });

  it('keeps that notice displayed on the next run', async () => {
    const { server, phone, reminders } = await createPhoneWithReminder();
    server.accounts.endSessions();
    await refreshReminders(phone.client, reminders);
    const [notice] = reminders.pending;
    await phone.restart();

    await refreshReminders(phone.client, reminders);

    expect(reminders.replaceSchedule.mock.lastCall[0]).toMatchObject({
      notifications: [],
      retainedIds: [notice.id],
    });
  });

  it('posts no notice on a phone without reminders', async () => {
    const { server, phone } = await createTestPhone();
    const reminders = createFakeReminders();
    server.accounts.endSessions();

    await refreshReminders(phone.client, reminders);

    expect(reminders.pending).toEqual([]);
  });

  it('removes the reminders of a medication that another member deleted', async () => {
    const testPhone = await createPhoneWithReminder();
    const { phone, profileId, medicationId, reminders } = testPhone;
    const member = (await addMemberPhone(testPhone)).account;
    await member.records.deleteRecords(profileId, 'medications', [medicationId]);
    await member.sync.syncNow();

    await refreshReminders(phone.client, reminders);

    const counts = reminders.replaceSchedule.mock.calls.map(
      ([{ notifications }]) => notifications.length,
    );
    expect(counts).toEqual([64, 0]);
  });
});
