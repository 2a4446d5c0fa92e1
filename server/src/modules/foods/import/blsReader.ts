import { readSheet } from 'read-excel-file/node';
import { NUTRIENT_KEYS, type NutrientKey } from '../../../../../domain/nutrition/nutrients.ts';
import { OperatorError } from '../../../cli/OperatorError.ts';
import { parseAmount } from './amountCells.ts';
import { getBlsFoodGroup } from './foodGroups.ts';
import { convertSourceAmounts } from './nutrientRules.ts';
import type { DatasetReader, ReaderContext, SourceFood } from './sourceFood.ts';

const FILE_NAME = 'BLS_4_0_Daten_2025_DE.xlsx';
/** BLS names are British: these are fries, with half the Phe of what US users call chips. */
const BRITISH_CHIPS_PATTERN = /^Potato chips(?= with |$)/;
/** These pulses are dried: "Pea green mature" has several times the protein of "Pea green, raw". */
const DRIED_PULSE_PATTERN = / mature$/;
/** Not analyzed, a trace, and below the limit of detection or of quantification. */
const TEXT_MARKER_PATTERN = /^(-|TR|<LO[DQ].*)$/;

const NUTRIENT_HEADER_PATTERNS: Record<NutrientKey, RegExp> = {
  kcal: /^ENERCC .*\[kcal\/100g]$/,
  protein_g: /^PROT625 .*\[g\/100g]$/,
  ile_mg: /^ILE .*\[g\/100g]$/,
  leu_mg: /^LEU .*\[g\/100g]$/,
  lys_mg: /^LYS .*\[g\/100g]$/,
  met_mg: /^MET .*\[g\/100g]$/,
  phe_mg: /^PHE .*\[g\/100g]$/,
  tyr_mg: /^TYR .*\[g\/100g]$/,
  val_mg: /^VAL .*\[g\/100g]$/,
};

function findColumnIndex(headers: string[], pattern: RegExp): number {
  const columnIndex = headers.findIndex((header) => pattern.test(header.trim()));
  if (columnIndex !== -1) return columnIndex;
  throw new OperatorError(`${FILE_NAME}: no header in row 1 matches ${pattern}`);
}

async function* readFoods({ getFilePath }: ReaderContext): AsyncGenerator<SourceFood> {
  const [headerRow = [], ...rows] = await readSheet(getFilePath(FILE_NAME)).catch(
    (error: Error) => {
      throw new OperatorError(`${FILE_NAME} is not a readable workbook: ${error.message}`);
    },
  );
  const findColumn = (pattern: RegExp) => findColumnIndex(headerRow.map(String), pattern);
  const codeIndex = findColumn(/^BLS Code$/);
  const nameIndex = findColumn(/^Food name$/);
  const nutrientIndexes = Object.fromEntries(
    NUTRIENT_KEYS.map((nutrient) => [nutrient, findColumn(NUTRIENT_HEADER_PATTERNS[nutrient])]),
  ) as Record<NutrientKey, number>;

  for (const row of rows) {
    const getCell = (index: number) => String(row[index] ?? '').trim();
    const code = getCell(codeIndex);
    if (code === '') continue;
    const name = getCell(nameIndex)
      .replace(BRITISH_CHIPS_PATTERN, 'Potato chips/french fries')
      .replace(DRIED_PULSE_PATTERN, '$&, dried');
    const per100g = convertSourceAmounts((nutrient) => {
      const cell = getCell(nutrientIndexes[nutrient]).replace(TEXT_MARKER_PATTERN, '');
      return parseAmount(cell, `${FILE_NAME}: ${nutrient} of ${code}`);
    });
    const foodGroup = getBlsFoodGroup(code, name);
    yield { id: `bls-${code}`, datasetId: code, name, per100g, servings: [], foodGroup };
  }
}

export const blsReader: DatasetReader = { fileNames: [FILE_NAME], readFoods };
