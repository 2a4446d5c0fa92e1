export const careTeam = {
  title: 'Care team',
  members: 'Members',
  memberCount: '%{count} of %{maxCount}',
  you: '%{name} (you)',
  since: 'Since %{month}',
  notSynced: 'The care team appears once this profile has synced.',
  notes: {
    owner:
      'Caregivers can see %{name}’s records and add or edit entries and limits. Only you can invite or remove people.',
    caregiver:
      'You can see %{name}’s records and add or edit entries and limits. Only the owner can invite or remove people.',
    self: 'Everyone here can see your records and add or edit entries and limits. Only the owner can invite or remove people.',
  },
  guardian: {
    message:
      'Some things, like joining research, need an adult owner. Invite a parent or guardian, then make them the owner.',
    action: 'Invite a guardian',
  },
  invite: {
    headline: 'Count together',
    explanation: 'A code lets one more person see and log for %{name} from their own phone.',
    caregiver: 'Invite a caregiver',
    patient: 'Invite %{name} to their own profile',
    label: 'Caregiver invite code',
    patientLabel: 'Invite code for %{name}',
    expires: 'Works once.\nExpires %{weekday} at %{time}.',
    instructions: 'They sign in on their own phone and choose “Accept invite (code)”.',
    shareText:
      'Join %{name}’s care team in Plumtally. Create an account or sign in, choose “Accept invite (code)” and type %{code}. It works once, until %{weekday} at %{time}.',
    revoke: 'Revoke',
    revokeTitle: 'Revoke this code?',
    revokeMessage: '%{code} will stop working.',
    loadFailed: 'We couldn’t load the invites',
    offline: 'You can invite people when you reconnect.',
    full: 'This care team is full. Remove someone to invite another person.',
  },
  options: 'Options for %{name}',
  transfer: {
    action: 'Make owner',
    title: 'Make %{name} the owner?',
    message:
      'They will decide who is on the care team, and can delete the profile. You keep your access, but only they can make you the owner again.',
    done: '%{name} is now the owner',
  },
  remove: {
    action: 'Remove from care team',
    title: 'Remove %{name}?',
    message: 'They lose access straight away. What they logged stays.',
    confirm: 'Remove',
    done: '%{name} was removed',
  },
  leave: {
    action: 'Leave this care team',
    title: 'Leave %{name}’s care team?',
    message:
      'The profile is erased from this phone, along with anything that hasn’t synced. You’d need a new code to come back.',
    confirm: 'Leave',
  },
};
