import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import { countDaysBetween } from '../../../../domain/dates/localDate.ts';
import type { CollectionFields, CollectionName } from '../../../../domain/records/collections.ts';
import type { CsvValue } from '../../csv/formatCsv.ts';
import type { Queryable } from '../../db/pool.ts';
import { listRecords } from '../records/recordReads.repository.ts';
import { MIN_AGE_BAND_GROUP_SIZE, type Participant } from './participants.ts';

const LAST_DATE = '9999-12-31';
const PARTICIPANT_ID_COLUMN = { participant_id: 'A random id for one period of consent' };

export type ResearchFile = {
  name: string;
  /** Maps each column's name to its entry in the data dictionary. */
  descriptions: Record<string, string>;
  listRows: (database: Queryable, participant: Participant) => Promise<CsvValue[][]>;
};

/** A column's description, and the function that reads its value. */
export type Column<Item> = [description: string, readValue: (item: Item) => CsvValue];

type RecordFileDefinition<Name extends CollectionName, Item> = {
  name: string;
  collection: Name;
  getDate: (record: CollectionFields[Name]) => LocalDate;
  /** Returns the record's rows: none, one or several. */
  listItems: (record: CollectionFields[Name]) => Item[];
  /** The allowlist: nothing else of a record is exported. */
  columns: Record<string, Column<NoInfer<Item>>>;
};

/** Defines a file of the records dated on or after the participant's consent. */
export function defineRecordFile<Name extends CollectionName, Item>({
  name,
  collection,
  getDate,
  listItems,
  columns,
}: RecordFileDefinition<Name, Item>): ResearchFile {
  return {
    name,
    descriptions: {
      ...PARTICIPANT_ID_COLUMN,
      day_index: 'Days since consent; 0 is the day of consent',
      ...Object.fromEntries(Object.entries(columns).map(([key, [text]]) => [key, text])),
    },
    async listRows(database, { participantId, profileId, consentDate }) {
      const range = { from: consentDate, to: LAST_DATE };
      const records = await listRecords(database, profileId, collection, range);
      return records.flatMap((record) =>
        listItems(record).map((item) => [
          participantId,
          countDaysBetween(consentDate, getDate(record)),
          ...Object.values(columns).map(([, readValue]) => readValue(item)),
        ]),
      );
    },
  };
}

export const PARTICIPANTS_FILE: ResearchFile = {
  name: 'participants.csv',
  descriptions: {
    ...PARTICIPANT_ID_COLUMN,
    condition: 'PKU, MSUD, HCU, TYR, OA or UCD',
    age_band:
      'Age in years at consent. Empty when the condition and band have fewer than ' +
      `${MIN_AGE_BAND_GROUP_SIZE} participants`,
  },
  listRows: async (_database, { participantId, condition, ageBand }) => [
    [participantId, condition, ageBand],
  ],
};
