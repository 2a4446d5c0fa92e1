import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactElement } from 'react';
import { getAnalyteKey } from '../../../domain/labs/analytes.ts';
import type { LabSeries } from '../../../domain/labs/labSeries.ts';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Column } from '../../components/layout/Column';
import { SectionLabel } from '../../components/SectionLabel';
import { formatAnalyte, formatSeriesName } from '../../i18n/formatLab';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';
import type { LocalRecord } from '../../storage/recordTypes';
import { LabSeriesSection } from './LabSeriesSection';
import { useSickDates } from './useSickDates';

type AnalyteBrowserProps = { seriesList: readonly LabSeries<LocalRecord<'lab-results'>>[] };

/** One chip per analyte, above the selected analyte's page. */
export function AnalyteBrowser({ seriesList }: AnalyteBrowserProps): ReactElement {
  const navigation = useNavigation();
  const sickDates = useSickDates();
  const [chosenKey, setChosenKey] = useState('');
  const analytesByKey = new Map(seriesList.map(({ analyte }) => [getAnalyteKey(analyte), analyte]));
  const selectedKey = analytesByKey.has(chosenKey) ? chosenKey : [...analytesByKey.keys()][0];
  const selectedSeriesList = seriesList.filter(
    ({ analyte }) => getAnalyteKey(analyte) === selectedKey,
  );

  return (
    <>
      <ChipRow>
        {[...analytesByKey].map(([key, analyte]) => (
          <Chip
            key={key}
            label={formatAnalyte(analyte)}
            selectionRole="radio"
            isSelected={key === selectedKey}
            onPress={() => setChosenKey(key)}
          />
        ))}
      </ChipRow>
      {selectedSeriesList.map((series, index) => (
        <Fragment key={series.key}>
          {index > 0 && (
            <Column gap="xxs">
              <SectionLabel
                label={translate('labs.separateSeries')}
                detail={joinDetails(formatSeriesName(series), series.unit)}
              />
              <AppText variant="secondary">
                {translate(series.isUrine ? 'labs.separateUrineHint' : 'labs.separateUnitHint')}
              </AppText>
            </Column>
          )}
          <LabSeriesSection series={series} sickDates={sickDates} />
        </Fragment>
      ))}
      <Button
        variant="secondary"
        isCompact
        icon="add"
        label={translate('labs.addAnother')}
        onPress={() =>
          navigation.navigate('LabEditor', { analyte: selectedSeriesList[0]?.analyte })
        }
      />
    </>
  );
}
