import { listBarcodeCandidates, normalizeBarcode } from './barcode.ts';

describe('normalizeBarcode', () => {
  it.each([
    ['UPC-A', '042563008123', '00042563008123'],
    ['UPC-A reported as EAN-13', '0042563008123', '00042563008123'],
    ['UPC-A without its leading zero', '42563008123', '00042563008123'],
    ['UPC-A with spaces and dashes', ' 0 42563-00812 3 ', '00042563008123'],
    ['EAN-13', '4006381333931', '04006381333931'],
    ['EAN-8', '96385074', '00000096385074'],
    ['GTIN-14', '10038034720202', '10038034720202'],
    ['UPC-E in mode 0 to 2', '04252614', '00042100005264'],
    ['UPC-E in mode 3', '01234531', '00012300000451'],
    ['UPC-E in mode 4', '01234543', '00012340000053'],
    ['UPC-E in mode 5 to 9', '01234565', '00012345000065'],
    ['UPC-E without its leading zero', '4252614', '00042100005264'],
  ])('converts %s to 14 digits', (_format, input, expected) => {
    expect(normalizeBarcode(input)).toBe(expected);
  });

  it.each([
    ['a wrong check digit', '042563008124'],
    ['letters', '04256300812x'],
    ['too few digits', '123457'],
    ['too many digits', '000042563008123'],
    ['only zeros', '000000000000'],
    ['an empty string', ''],
  ])('returns null for %s', (_fault, input) => {
    expect(normalizeBarcode(input)).toBeNull();
  });
});

describe('listBarcodeCandidates', () => {
  it('lists UPC-E before EAN-8 for an ambiguous code that starts with 0', () => {
    expect(listBarcodeCandidates('01234565')).toEqual(['00012345000065', '00000001234565']);
  });

  it('lists EAN-8 before UPC-E for an ambiguous code that starts with 1', () => {
    expect(listBarcodeCandidates('12345670')).toEqual(['00000012345670', '00123456000070']);
  });
});
