export const reminders = {
  channelName: 'Reminders',
  notification: {
    dose: {
      title: 'Time for a dose',
      body: '%{name} has a dose due at %{time}.',
      ownBody: 'You have a dose due at %{time}.',
    },
    bloodSample: {
      title: 'Blood sample day',
      body: 'It’s time for %{name}’s blood sample.',
      ownBody: 'It’s time for your blood sample.',
    },
    signIn: {
      title: 'Reminders have stopped',
      body: 'You were signed out. Sign in to get your reminders again.',
    },
    last: 'This is the last reminder until you open Plumtally.',
  },
  toggle: 'Remind me on this phone',
  toggleHint: 'Reminders never name the medication',
  deniedTitle: 'Notifications are off.',
  deniedMessage: 'Reminders can’t appear until you allow notifications for Plumtally.',
  inexactTitle: 'Reminders may come late.',
  inexactMessage: 'Allow “Alarms & reminders” for Plumtally so that they arrive on time.',
  failedTitle: 'Reminders couldn’t be set.',
  failedMessage: 'They may be missing or out of date. Plumtally will keep trying.',
  sample: {
    title: 'Blood sample reminder',
    toggleHint: 'Each phone has its own reminders',
    repeat: 'Repeat',
    weeks: { one: 'Every week', other: 'Every %{count} weeks' },
    intervalDays: 'Days between samples',
    nextDate: 'Next sample',
    pastDate: 'This day and time have passed. Choose a later one.',
    saved: 'Next reminder: %{date}, %{time}',
    turnedOff: 'Blood sample reminder is off',
  },
};
