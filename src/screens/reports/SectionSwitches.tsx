import type { ReactElement } from 'react';
import type { DateRange } from '../../../domain/dates/dateTypes.ts';
import { REPORT_SECTIONS, type ReportSection } from '../../../domain/reports/reportSections.ts';
import type { IconName } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { SwitchRow } from '../../components/SwitchRow';
import type { Tone } from '../../design/colors';
import { translate } from '../../i18n/translate';
import { useHasCompletedFirstPull } from '../../services/sync/useHasCompletedFirstPull';
import { useSectionCounts } from './useSectionCounts';

const SECTION_ICONS: Record<ReportSection, { icon: IconName; tone: Tone }> = {
  intake: { icon: 'nutrition-outline', tone: 'accent' },
  labs: { icon: 'flask-outline', tone: 'blue' },
  medications: { icon: 'medical-outline', tone: 'violet' },
  diagnoses: { icon: 'document-text-outline', tone: 'teal' },
  mood: { icon: 'happy-outline', tone: 'teal' },
  activity: { icon: 'walk-outline', tone: 'violet' },
  foodDiary: { icon: 'restaurant-outline', tone: 'accent' },
};

type SectionSwitchesProps = {
  range: DateRange;
  sections: ReportSection[];
  onChange: (sections: ReportSection[]) => void;
};

function formatSectionCount(section: ReportSection, count: number): string {
  return count === 0
    ? translate('reports.emptySection')
    : translate(`reports.sections.${section}.count`, { count });
}

export function SectionSwitches({ range, sections, onChange }: SectionSwitchesProps): ReactElement {
  const { data } = useSectionCounts(range);
  // Until the first pull ends, the phone holds fewer records than the report would.
  const counts = useHasCompletedFirstPull() ? data : undefined;

  return (
    <ListCard>
      {REPORT_SECTIONS.map((section) => (
        <SwitchRow
          key={section}
          {...SECTION_ICONS[section]}
          title={translate(`reports.sections.${section}.title`)}
          subtitle={counts && formatSectionCount(section, counts[section])}
          isOn={sections.includes(section)}
          onChange={(isOn) =>
            onChange(isOn ? [...sections, section] : sections.filter((other) => other !== section))
          }
        />
      ))}
    </ListCard>
  );
}
