export const diagnoses = {
  emptyTitle: 'No diagnoses yet',
  emptyMessage:
    'Add anything else a doctor should know about %{name}, such as asthma or an allergy.',
  emptyAction: 'Add a diagnosis',
  emergencyCardHint: 'Shows diagnoses and active medications',
  newTitle: 'New diagnosis',
  editTitle: 'Edit diagnosis',
  name: 'Name',
  nameRequired: 'Enter the name of the diagnosis',
  date: 'Date diagnosed (optional)',
  deletion: {
    label: 'Delete diagnosis',
    title: 'Delete this diagnosis?',
    done: 'Diagnosis deleted',
  },
};
