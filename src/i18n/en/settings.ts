export const settings = {
  title: 'Settings',
  account: 'Account',
  name: { title: 'Your name', headline: 'What should we call you?', missing: 'Not set' },
  password: {
    title: 'Change password',
    headline: 'Choose a new password',
    current: 'Current password',
    new: 'New password',
    note: 'You stay signed in here. Your other phones will be signed out.',
    saved: 'Password changed',
  },
  appearance: 'Appearance',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  profileSection: '%{name}’s profile',
  units: {
    title: 'Units',
    scope: 'For everyone on %{name}’s care team',
    exchanges: 'Milligrams or exchanges',
    exchangesDetail: 'Choose this with the daily limits',
  },
  export: {
    title: 'Export my data',
    detail: 'Every record, as spreadsheet files',
    preparing: 'Preparing the files…',
    unsentTitle: 'Some entries haven’t synced',
    unsentMessage: 'They won’t be in the export.',
    unsentConfirm: 'Export anyway',
  },
  about: 'About',
  privacyNotice: 'Privacy notice',
  version: 'Plumtally %{version}',
  notMedicalAdvice: 'Plumtally is not medical advice. Follow your clinic’s limits and plan.',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your records stay in your account. This phone’s copy is removed until you sign in again.',
    unsentTitle: { one: '1 item hasn’t synced', other: '%{count} items haven’t synced' },
    unsentMessage: {
      one: 'It is only on this phone, so signing out loses it for good. To keep it, cancel and open Sync status.',
      other:
        'They are only on this phone, so signing out loses them for good. To keep them, cancel and open Sync status.',
    },
    unsentConfirm: { one: 'Sign out and lose it', other: 'Sign out and lose them' },
  },
  deletion: {
    confirmation: 'Type %{word} to confirm',
    export: 'Export a copy first',
  },
  deleteProfile: {
    title: 'Delete profile',
    headline: 'Delete %{name}’s profile?',
    warning:
      'Every entry, record and report is deleted for everyone on the care team. This can’t be undone.',
    done: '%{name}’s profile was deleted',
  },
  deleteAccount: {
    title: 'Delete account',
    headline: 'Delete your account?',
    warning:
      'This can’t be undone. What you logged in other people’s profiles stays, without your name.',
    done: 'Your account was deleted',
    soleProfiles: 'Deleted with your account',
    sharedProfiles: 'Decide first',
    sharedProfileDetail: 'Shared with others. Hand it over or delete it.',
    transferTo: 'Make %{name} the owner',
    deleteForEveryone: 'Delete it for everyone',
  },
  passwordReset: {
    title: 'Reset password',
    headline: 'Forgot your password?',
    explanation: 'Enter your email, and we’ll send a code to set a new one.',
    sendCode: 'Send code',
    codeHeadline: 'Check your email',
    codeExplanation:
      'If %{email} has an account, a code is on its way. It works once, for 30 minutes.',
    code: 'Code from the email',
    submit: 'Set new password',
    resend: 'Send a new code',
    resent: 'A new code is on its way. Use the latest email.',
  },
  credits: {
    title: 'Data credits',
    usda: {
      title: 'Foods: USDA',
      text: 'U.S. Department of Agriculture, Agricultural Research Service. FoodData Central, and the National Nutrient Database for Standard Reference, Release 28. Public domain.',
    },
    bls: {
      title: 'Foods: BLS',
      text: 'Max Rubner-Institut (2025): Bundeslebensmittelschlüssel (BLS), Version 4.0. DOI: 10.25826/Data20251217-134202-0. CC BY 4.0. Units were converted and implausible values removed.',
    },
    places: {
      title: 'Places',
      text: '© OpenStreetMap contributors, under the Open Database License. City names and locations from GeoNames, CC BY 4.0.',
    },
    estimates: {
      title: 'Estimates',
      text: 'Estimates from protein use typical ratios in USDA foods. No dietitian has reviewed them, so they are always labeled.',
    },
  },
};
