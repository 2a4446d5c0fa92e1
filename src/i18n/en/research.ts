export const research = {
  title: 'Research',
  headline: 'Help research, if you want to',
  introduction: 'It is your choice, and Plumtally works the same either way.',
  toggle: 'Share %{name}’s data for research',
  notTakingPart: 'Not taking part',
  consented: 'Agreed by %{name} on %{date}',
  withdrawalPending: 'Your withdrawal is pending. It takes effect when this phone is back online.',
  guardianConsents: '%{name} is under 18, so you agree as their parent or guardian.',
  adultOwnerOnly:
    'Only the profile’s owner can agree, and they must be 18 or over. For a child, that is a parent or guardian.',
  patientCanWithdraw: 'You can always withdraw, because this is your data.',
  confirmTitle: 'Take part in research?',
  confirmMessage: 'You agree to the consent text on this page, for records dated from today.',
  confirm: 'I agree',
  consentText: 'What you agree to',
  // Increment RESEARCH_CONSENT_TEXT_VERSION when the meaning of these sections changes.
  sections: {
    purpose: {
      title: 'Why',
      text: 'These conditions are rare. Pooled records help researchers learn how diet, symptoms and lab results go together.',
    },
    data: {
      title: 'What is shared',
      text: 'The condition, an age band, nutrient amounts, limits, sick days, mood, symptoms, doses, lab results and activity, from the day you agree. Dates become day numbers.',
    },
    excluded: {
      title: 'What is never shared',
      text: 'Names, email addresses, birth dates, notes, times of day, locations, or anything from Fitbit.',
    },
    risks: {
      title: 'Risks',
      text: 'The data is de-identified. Because the conditions are rare, someone who already knows the person’s results might still recognize them.',
    },
    recipients: {
      title: 'Who receives it',
      text: 'The organization that runs this Plumtally service, and researchers it has an agreement with.',
    },
    withdrawal: {
      title: 'Changing your mind',
      text: 'Withdraw here at any time, and nothing more is shared. Data that was already exported can’t be recalled.',
    },
  },
  contact: 'Questions',
  contactDetails: 'Write to %{name} at %{contactEmail}.',
  contactUnavailable: 'The contact details appear when you’re online.',
};
