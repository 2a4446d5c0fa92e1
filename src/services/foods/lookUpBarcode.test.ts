import {
  buildCustomFood,
  buildLibrary,
  buildPortionEntry,
  buildSnapshot,
} from '../../../domain/foods/testing/foodFactories.ts';
import { createTestPhone } from '../../../dev/testing/testPhone';
import { lookUpBarcode } from './lookUpBarcode';

const CODE = '042563008123';
const GTIN = '00042563008123';

async function lookUpOffline(library) {
  const { server, account } = await createTestPhone();
  server.setSwitches({ offline: true });
  return lookUpBarcode(CODE, buildLibrary(library), account.api);
}

describe('lookUpBarcode without a connection', () => {
  it('finds an own food', async () => {
    const customFoods = [{ ...buildCustomFood({}, { barcode: GTIN }), id: 'bread' }];

    expect(await lookUpOffline({ customFoods })).toMatchObject({ food: { foodId: 'bread' } });
  });

  it('finds a catalog product that was logged recently', async () => {
    const product = { ...buildSnapshot(), foodId: `gtin-${GTIN}` };

    const lookup = await lookUpOffline({ recentEntries: [buildPortionEntry(product)] });

    expect(lookup).toEqual({ status: 'found', food: product });
  });

  it('does not report any other code as unknown', async () => {
    expect(await lookUpOffline({})).toEqual({ status: 'unavailable' });
  });
});
