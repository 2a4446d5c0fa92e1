import {
  buildDay,
  buildEntry,
  buildLimitSet,
} from '../../../../domain/diary/testing/diaryFactories.ts';
import { buildProfileFields } from '../../../../dev/testing/factories';
import { getDayIndicator } from './dayIndicator';

const profile = buildProfileFields({ condition: 'MSUD', trackedNutrients: ['leu_mg', 'val_mg'] });
const limitSet = buildLimitSet({ leu_mg: { min: null, max: 600 }, val_mg: { min: 200, max: 400 } });

describe('getDayIndicator', () => {
  it.each([
    [{ leu_mg: 300, val_mg: 300 }, '300 mg', 'accent'],
    [{ leu_mg: 300, val_mg: 450 }, 'over limit', 'overLimit'],
    [{ leu_mg: 300, val_mg: 100 }, 'below minimum', 'blue'],
    [{ leu_mg: 300, val_mg: null }, '300 mg, incomplete', 'neutral'],
  ])('describes a day of %j as "%s"', (amounts, description, tone) => {
    const day = buildDay({ entries: [buildEntry(amounts)], limitSet });

    expect(getDayIndicator(day, profile)).toMatchObject({ description, tone });
  });
});
