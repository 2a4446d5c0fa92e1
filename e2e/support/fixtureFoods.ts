/** The foods of `e2e/fixtures/foods` that have a special property. Their values are invented. */
export const FIXTURE_FOODS = {
  /** Phe 200 mg and protein 4 g per 100 g; one cracker weighs 5 g. */
  riceCrackers: { name: 'Rice crackers, plain', query: 'rice crackers' },
  /** Protein 2 g per 100 g; every amino acid is unknown. */
  driedPapaya: { name: 'Papaya, dried', query: 'papaya' },
  /** Branded, with protein 0.5 g per 100 g and no amino acids. */
  fusilli: { name: 'Low protein fusilli', query: 'fusilli', barcode: '012345678905' },
  /** Branded, per 100 ml, with aspartame and protein 0 g. */
  dietCola: { name: 'Diet cola', query: 'diet cola', barcode: '012345678912' },
};
