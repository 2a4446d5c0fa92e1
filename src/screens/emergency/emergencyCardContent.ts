import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import type { Diagnosis } from '../../../domain/diagnoses/diagnosis.ts';
import type { Medication } from '../../../domain/medications/medication.ts';
import {
  findRevisionOnDate,
  getMedicationStatus,
} from '../../../domain/medications/medicationStatus.ts';
import type { EmergencyCard } from '../../../domain/profiles/emergencyCard.ts';
import type { ProfileFields } from '../../../domain/profiles/profile.ts';
import { formatDate } from '../../i18n/formatDate';
import { formatAge } from '../../i18n/formatProfile';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';
import { formatTiming } from '../../services/medications/formatSchedule';

type EmergencyRecords = { card?: EmergencyCard; medications: Medication[]; diagnoses: Diagnosis[] };

type SectionItem = { text: string; detail?: string };

type TextSection = { title: string; items: SectionItem[] };

/** What the card shows on screen and in shared text. */
export type EmergencyCardContent = {
  name: string;
  summary: string;
  conditionDetails: string;
  contacts: EmergencyCard['contacts'];
  /** Holds no empty section. */
  sections: TextSection[];
};

function describeMedication(medication: Medication, today: LocalDate): SectionItem {
  const revision = findRevisionOnDate(medication, today);
  const detail = revision
    ? joinDetails(revision.dose, formatTiming(revision.timing))
    : joinDetails(medication.dose, medication.schedule);
  return { text: medication.name, detail };
}

export function buildEmergencyCardContent(
  profile: ProfileFields,
  { card, medications, diagnoses }: EmergencyRecords,
  today: LocalDate,
): EmergencyCardContent {
  const activeMedications = medications.filter(
    (medication) => getMedicationStatus(medication, today) === 'active',
  );
  const sections = [
    {
      title: translate('emergency.sickDayPlan'),
      items: card?.sickDayPlan ? [{ text: card.sickDayPlan }] : [],
    },
    {
      title: translate('emergency.medications'),
      items: activeMedications.map((medication) => describeMedication(medication, today)),
    },
    {
      title: translate('emergency.diagnoses'),
      items: diagnoses.map(({ name }) => ({ text: name })),
    },
  ];
  const ageText = joinDetails(
    formatAge(profile.birthDate, today),
    translate('emergency.born', { date: formatDate(profile.birthDate, 'dayMonthYear') }),
  );
  return {
    name: profile.name,
    summary: [translate(`emergency.conditionNames.${profile.condition}`), ageText].join('\n'),
    conditionDetails: card?.conditionDetails ?? '',
    contacts: card?.contacts ?? [],
    sections: sections.filter(({ items }) => items.length > 0),
  };
}

export function formatEmergencyCardText(content: EmergencyCardContent): string {
  const contactLines = content.contacts.map(({ name, phone }) => `${name}: ${phone}`);
  const paragraphs = [
    [`${translate('emergency.title')}: ${content.name}`, content.summary, content.conditionDetails],
    contactLines.length > 0 ? [`${translate('emergency.contacts')}:`, ...contactLines] : [],
    ...content.sections.map(({ title, items }) => [
      `${title}:`,
      ...items.map(({ text, detail }) => joinDetails(text, detail)),
    ]),
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
