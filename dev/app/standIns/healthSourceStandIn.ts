import type { ActivityMetric } from '../../../domain/activity/dailyActivity.ts';
import { listDates } from '../../../domain/dates/localDate.ts';
import { showToast } from '../../../src/components/overlays/toastStore';
import type { HealthSource } from '../../../src/platform/health/HealthSource';
import { getSampleActivity } from '../sampleActivity/sampleActivity.ts';
import { defineDevSwitch } from '../devPanel/devControls';

const isAndroid = defineDevSwitch('Health store is Health Connect');
const isUnavailable = defineDevSwitch('Health store unavailable');
const isOutdated = defineDevSwitch('Health store needs an update');
const isDenied = defineDevSwitch('Health permission denied');
const isStepsOnly = defineDevSwitch('Health store has only steps');
const isEmpty = defineDevSwitch('Health store has no data');
const isFailing = defineDevSwitch('Health store read fails');

export const healthSourceStandIn: HealthSource = {
  get provider() {
    return isAndroid.getValue() ? 'healthConnect' : 'appleHealth';
  },

  async getAvailability() {
    if (isUnavailable.getValue()) return 'unavailable';
    return isOutdated.getValue() ? 'updateRequired' : 'available';
  },

  requestPermission: async () => undefined,

  async readActivity(range) {
    if (isDenied.getValue()) return { status: 'denied' };
    if (isFailing.getValue()) throw new Error('Simulated health store failure');

    const dates = isEmpty.getValue() ? [] : listDates(range);
    const listValues = (metric: ActivityMetric) =>
      dates.map((date) => ({ date, value: getSampleActivity(date)[metric] }));
    const steps = listValues('steps');
    const readings = isStepsOnly.getValue()
      ? { steps }
      : { steps, restingHr: listValues('restingHr'), sleepMinutes: listValues('sleepMinutes') };
    return { status: 'read', readings };
  },

  openSettings: async () => showToast({ message: 'A phone opens its health settings' }),
};
