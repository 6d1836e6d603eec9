import { buildEntry } from '../../../../test/sharing';
import { copyEntryToFields, findSavedCopy } from './entry-copy.util';

describe('copyEntryToFields', () => {
  it('takes the label from the building info', () => {
    expect(copyEntryToFields(buildEntry({ unitInfo: 'Birchwood' })).label).toBe(
      'Birchwood',
    );
  });

  it('takes the label from the street when there is no building info', () => {
    expect(copyEntryToFields(buildEntry({ street: '52 Birch St' })).label).toBe(
      '52 Birch St',
    );
  });

  it('takes the label from the coordinates when there is no text', () => {
    expect(copyEntryToFields(buildEntry({ street: ' ' })).label).toBe(
      '42.37000, -71.10000',
    );
  });

  it('takes the label from the street when the building info is whitespace', () => {
    const entry = buildEntry({ street: '52 Birch St', unitInfo: ' ' });
    expect(copyEntryToFields(entry).label).toBe('52 Birch St');
  });

  it('cuts the label to 60 characters', () => {
    expect(
      copyEntryToFields(buildEntry({ unitInfo: 'a'.repeat(61) })).label,
    ).toBe('a'.repeat(60));
  });

  it('does not cut the label inside a surrogate pair', () => {
    const entry = buildEntry({ unitInfo: `${'a'.repeat(59)}\u{1F3E2}` });
    expect(copyEntryToFields(entry).label).toBe('a'.repeat(59));
  });
});

describe('findSavedCopy', () => {
  const entry = buildEntry();
  const copy = copyEntryToFields(entry);

  it('finds a copy that the driver renamed', () => {
    const renamedCopy = { ...copy, label: 'North gate' };
    expect(findSavedCopy(entry, [renamedCopy])).toBe(renamedCopy);
  });

  it('ignores an address with a different gate code', () => {
    expect(
      findSavedCopy(entry, [{ ...copy, gateCode: '0000' }]),
    ).toBeUndefined();
  });
});
