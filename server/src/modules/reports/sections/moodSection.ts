import { compareDates } from '../../../../../domain/dates/localDate.ts';
import { listSymptomFrequencies } from '../../../../../domain/reports/symptomFrequencies.ts';
import { getDailyMoods } from '../../../../../domain/trends/dailyValues.ts';
import {
  hasSevereSymptom,
  MOOD_LEVELS,
  MOOD_NAMES,
  SEVERITY_NAMES,
} from '../../../../../domain/wellbeing/scales.ts';
import type { MoodSymptomEntry } from '../../../../../domain/wellbeing/moodSymptomEntry.ts';
import { getSymptomName } from '../../../../../domain/wellbeing/symptoms.ts';
import { formatDate, formatNumber } from '../format/formatValues.ts';
import { drawEmptySection, drawHeading, drawSubheading } from '../pdf/blocks.ts';
import type { Pdf } from '../pdf/document.ts';
import { drawTable, type Column } from '../pdf/table.ts';
import type { Row } from '../pdf/tableRow.ts';
import type { ReportData } from '../reportData.ts';
import { DAILY_CHART_HEIGHT, drawDailyValueChart } from './dailyValueChart.ts';

const TITLE = 'Mood and symptoms';

const SYMPTOM_COLUMNS: Column[] = [
  { title: 'Symptom' },
  { title: 'Worst severity', width: 90 },
  { title: 'Last recorded', width: 90 },
  { title: 'Days', width: 50, align: 'right' },
];

const ENTRY_COLUMNS: Column[] = [
  { title: 'Date', width: 66 },
  { title: 'Time', width: 36 },
  { title: 'Mood', width: 46 },
  { title: 'Symptoms and note' },
];

function formatMood(mood: number | null): string {
  return mood === null ? '–' : `${mood} ${MOOD_NAMES[mood] ?? ''}`;
}

function createEntryRow({ clock }: ReportData, entry: MoodSymptomEntry): Row {
  const { localDate, at, mood, symptoms, note } = entry;
  const text = symptoms
    .map(
      ({ code, severity }) =>
        `${getSymptomName(code)} (${SEVERITY_NAMES[severity]?.toLowerCase()})`,
    )
    .join(', ');
  const style = hasSevereSymptom(symptoms) ? 'strong' : 'body';
  return {
    cells: [
      formatDate(localDate),
      clock.getTime(at),
      formatMood(mood),
      { text, style, details: [note] },
    ],
  };
}

export function drawMoodSection(pdf: Pdf, data: ReportData): void {
  const { moodEntries } = data;
  if (moodEntries.length === 0) {
    return drawEmptySection(pdf, TITLE, 'No mood or symptoms were logged in this period.');
  }

  const points = getDailyMoods(moodEntries);
  drawHeading(pdf, { title: TITLE, keptHeight: points.length > 1 ? DAILY_CHART_HEIGHT + 35 : 70 });
  drawDailyValueChart(pdf, data, {
    title: 'Mood',
    points,
    mark: 'line',
    axis: { values: [...MOOD_LEVELS], formatTick: formatMood },
    formatValue: (mood) => `${formatNumber(mood)} of ${MOOD_LEVELS.length}`,
  });

  const symptomRows = listSymptomFrequencies(moodEntries).map(({ code, dates, maxSeverity }) => ({
    cells: [
      getSymptomName(code),
      SEVERITY_NAMES[maxSeverity] ?? '',
      ...dates.slice(-1).map((date) => formatDate(date)),
      String(dates.length),
    ],
  }));
  if (symptomRows.length > 0) {
    drawSubheading(pdf, { title: 'Symptoms', keptHeight: 60 });
    drawTable(pdf, TITLE, SYMPTOM_COLUMNS, symptomRows);
  }

  const entryRows = moodEntries
    .filter(({ symptoms, note }) => symptoms.length > 0 || note !== '')
    .sort((first, second) => compareDates(second.at, first.at))
    .map((entry) => createEntryRow(data, entry));
  if (entryRows.length > 0) {
    drawSubheading(pdf, { title: 'Entries with symptoms or notes', keptHeight: 70 });
    drawTable(pdf, TITLE, ENTRY_COLUMNS, entryRows);
  }
}
