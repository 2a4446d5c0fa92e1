export const timeline = {
  title: 'Timeline',
  all: 'All',
  filters: {
    'food-entries': 'Food',
    'mood-symptom-entries': 'Mood & symptoms',
    'dose-entries': 'Doses',
    'lab-results': 'Labs',
    'limit-sets': 'Limits',
  },
  mood: 'Mood: %{mood}',
  severeSymptom: 'Severe symptom',
  foodAmounts: 'Each food shows its %{nutrient}.',
  labResult: 'Lab result',
  limitsChanged: 'Limits changed',
  limitsSet: 'Limits set',
  replacedLimits: {
    title: 'Replaced on %{date}',
    message:
      '%{limits}\n\nIf these limits were entered by mistake, you can delete them below the current ones.',
    confirm: 'Current limits',
  },
  emptyTitle: 'Nothing logged yet',
  emptyMessage: 'Food, symptoms, doses, labs and limit changes appear here, day by day.',
  emptyAction: 'Add a food',
  filteredEmptyTitle: 'Nothing of this kind yet',
  filteredEmptyAction: 'Show everything',
};
