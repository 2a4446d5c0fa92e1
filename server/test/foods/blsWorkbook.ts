import { buildArchive } from './sourceTables.ts';

const AMINO_ACID_CODES = ['PHE', 'LEU', 'ILE', 'VAL', 'MET', 'LYS', 'TYR'];
const HEADERS = [
  'BLS Code',
  'Food name',
  'ENERCC Energie (Kilokalorien) [kcal/100g]',
  'PROT625 Protein (Nx6,25) [g/100g]',
  ...AMINO_ACID_CODES.map((code) => `${code} Aminosäure [g/100g]`),
];
const RELATIONSHIP_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

type Cell = string | number;

function buildRowXml(cells: Cell[], rowIndex: number) {
  const cellsXml = cells.map((cell, columnIndex) => {
    const reference = `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
    return typeof cell === 'number'
      ? `<c r="${reference}"><v>${cell}</v></c>`
      : `<c r="${reference}" t="inlineStr"><is><t>${cell.replace('<', '&lt;')}</t></is></c>`;
  });
  return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
}

/** Each row holds the code, name, kcal, protein, and then amino acids from phenylalanine on. */
export function buildBlsFiles(rows: Cell[][]) {
  const workbook = buildArchive({
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIP_TYPE}"><sheets><sheet name="BLS" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="rId1" Type="${RELATIONSHIP_TYPE}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${[HEADERS, ...rows].map(buildRowXml).join('')}</sheetData></worksheet>`,
  });
  return { 'bls/BLS_4_0_Daten_2025_DE.xlsx': workbook };
}
