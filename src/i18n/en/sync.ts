export const sync = {
  banner: {
    offline: 'You’re offline.',
    offlineIdle: 'You can keep logging. Changes from others arrive when you reconnect.',
    offlinePending: {
      one: '1 entry will sync when you reconnect.',
      other: '%{count} entries will sync when you reconnect.',
    },
    failed: { one: '1 item couldn’t sync.', other: '%{count} items couldn’t sync.' },
    lostProfile: 'You no longer have access to %{name}’s profile.',
    firstPull: 'Still fetching %{name}’s records. What you see may not be everything yet.',
    errors: {
      server:
        'Plumtally can’t sync right now. Everything is saved on this phone and will be sent later.',
      forbidden: 'Your changes weren’t allowed for this profile. They are still on this phone.',
      storage: 'This phone couldn’t store the latest changes. Make sure it has free space.',
    },
    review: 'Review',
  },
  deletedRecord: {
    title: 'This has been deleted',
    message: 'Someone on the care team may have removed it.',
  },
};
