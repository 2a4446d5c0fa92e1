import {
  findSymptomCode,
  getSymptomKey,
  getSymptomName,
  listOfferedSymptoms,
  CONDITION_SYMPTOMS,
  SYMPTOM_NAMES,
} from './symptoms.ts';

describe('findSymptomCode', () => {
  it.each(Object.entries(SYMPTOM_NAMES))('resolves the English name of %s', (code, name) => {
    expect(findSymptomCode(name)).toBe(code);
  });

  it.each(['brainFog', 'brain_fog', ' BRAIN FOG '])('resolves "%s"', (text) => {
    expect(findSymptomCode(text)).toBe('brainFog');
  });
});

describe('an unlisted symptom', () => {
  it('has no code', () => {
    expect(findSymptomCode('Sore throat')).toBeNull();
  });

  it('is named as typed', () => {
    expect(getSymptomName('Sore throat')).toBe('Sore throat');
  });

  it('has one key for every letter case', () => {
    expect(getSymptomKey('sore THROAT')).toBe(getSymptomKey('Sore throat'));
  });
});

describe('listOfferedSymptoms', () => {
  it("appends each used symptom once to the condition's list", () => {
    const usedSymptoms = ['Sore throat', 'Headache', 'Fever', 'Sore throat'].map((code) => ({
      code,
    }));

    expect(listOfferedSymptoms('PKU', usedSymptoms)).toEqual([
      ...CONDITION_SYMPTOMS.PKU,
      'Sore throat',
      'fever',
    ]);
  });
});
