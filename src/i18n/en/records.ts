export const records = {
  title: 'Medical records',
  paneLabel: 'Kind of record',
  panes: { medications: 'Medications', labs: 'Labs', diagnoses: 'Diagnoses' },
  add: { medications: 'Add medication', labs: 'Add lab result', diagnoses: 'Add diagnosis' },
  addedBy: 'added by %{name}',
  editedBy: 'edited by %{name}',
  deleteMessage: 'It will be removed for everyone who shares this profile.',
  emergencyCard: 'Emergency card',
  useTypedText: 'Use “%{text}”',
};
