export const devices = {
  title: 'Devices',
  providers: {
    appleHealth: 'Apple Health',
    healthConnect: 'Health Connect',
    googleHealth: 'Fitbit',
  },
  otherProvider: 'Another device',
  descriptions: {
    appleHealth: 'Apple Watch and this iPhone',
    healthConnect: 'Watches and apps on this phone',
    googleHealth: 'Fitbit and Pixel Watch, through Google',
  },
  metrics: { steps: 'steps', restingHr: 'resting heart rate', sleepMinutes: 'sleep' },
  metricPair: '%{first} or %{second}',
  intro: {
    title: 'Bring in sleep, heart rate and steps',
    message: 'Connect what %{name} wears to see them beside food, mood and labs in Trends.',
  },
  latest: { title: 'Latest readings', noValue: 'No recent data' },
  sections: { thisPhone: 'This phone', otherPhones: 'Other phones', accounts: 'Accounts' },
  statuses: { connected: 'Connected', revoked: 'Revoked', error: 'Couldn’t sync' },
  lastSync: 'Last synced %{time}',
  neverSynced: 'Not synced yet',
  connect: 'Connect %{provider}',
  reconnect: 'Connect again',
  syncNow: 'Sync now',
  syncProvider: 'Sync now: %{provider}',
  synced: '%{provider} is up to date',
  deferred: 'That couldn’t be read just now. Plumtally will try again.',
  note: 'Plumtally only reads, and syncs every day. When two devices cover the same day it uses one of them, so nothing is counted twice.',
  ownership: {
    phoneTitle: 'Whose health data is on this phone?',
    vendorTitle: 'Whose Fitbit account is it?',
    patient: 'It’s %{name}’s',
    patientDetail: '%{name} wears the watch or carries the device.',
    other: 'It’s someone else’s',
    otherDetail: 'For example, a parent’s own.',
    phoneRefusal:
      'Then it shouldn’t go in %{name}’s record. Connect from the phone that %{name}’s watch is paired with, or use %{name}’s Fitbit account.',
    vendorRefusal:
      'Then it shouldn’t go in %{name}’s record. Connect with the Google account that %{name}’s own Fitbit uses.',
    history:
      'The last %{count} days will be added to %{name}’s record, for the whole care team to see.',
    movesFromProfile: 'This phone will stop syncing to %{name}’s profile.',
    replacesPhone: 'This replaces the other phone that is connected to %{provider}.',
    continue: 'Continue',
  },
  phone: {
    linkedElsewhere:
      'This phone is connected to %{name}’s profile. It can sync to one profile at a time.',
    unavailable: '%{provider} isn’t available on this phone.',
    updateRequired: '%{provider} needs to be installed or updated first.',
    update: 'Update %{provider}',
    deniedTitle: 'Permission is off.',
    denied: 'Plumtally can’t read sleep, heart rate or steps without it.',
    error: 'The last sync didn’t finish. Nothing was lost. Tap “Sync now” to try again.',
    openSettings: 'Open %{provider} settings',
    permissionSteps: {
      appleHealth:
        'In the Health app, tap your picture, then Apps, then Plumtally, and turn on what you’d like to share.',
      healthConnect:
        'In Health Connect, open App permissions, then Plumtally, and allow what you’d like to share.',
    },
  },
  noDataTitle: 'No data received.',
  noData: 'Either nothing was recorded lately, or sharing is off.',
  partial: 'No recent %{metrics} data. The device may not record it, or sharing may be off.',
  otherPhone: {
    connectedBy: 'Connected by %{name} on another phone. It syncs from there.',
    revoked: 'This phone no longer shares its data. It can be connected again from there.',
  },
  vendor: {
    notConfigured: 'Not set up on this server',
    offline: 'Needs connection. Fitbit syncs through the Plumtally server.',
    revokedTitle: 'Access has ended.',
    revoked: 'Connect again to keep syncing. The days already here are kept.',
    error: 'Fitbit didn’t answer last time. Plumtally will keep trying.',
    permissionSteps: 'Open the Fitbit app to sync the watch, or connect again to share more.',
    canceled: 'Fitbit wasn’t connected',
  },
  disconnect: {
    action: 'Disconnect',
    actionLabel: 'Disconnect %{provider}',
    title: 'Disconnect %{provider}?',
    message: 'Syncing stops. The days already in %{name}’s record are kept.',
  },
  removeDays: {
    action: { one: 'Remove %{count} imported day', other: 'Remove %{count} imported days' },
    title: 'Remove the days from %{provider}?',
    message: 'They leave %{name}’s record for the whole care team. Nothing changes in %{provider}.',
    confirm: 'Remove',
  },
};
