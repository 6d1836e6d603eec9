import { buildAddressFields } from '../../../../test/builders';
import { searchAddresses } from './address-search.util';

const addresses = [
  {
    label: 'Corner Deli',
    street: '1240 Oak St',
    privateNotes: 'Ask at the dental office',
  },
  { label: 'Oak Hill Dental', street: '1204 Oak St', gateCode: '7710' },
  {
    label: 'Peña Bakery',
    street: '12 Canal St',
    extraCodes: [{ label: 'Dock', code: '9055*' }],
  },
  { label: 'Maple Court', street: '88 Willow Bend Dr' },
].map(buildAddressFields);

function findLabels(query) {
  return searchAddresses(addresses, query).map(address => address.label);
}

it('returns every address for a blank query', () => {
  expect(searchAddresses(addresses, '  ')).toBe(addresses);
});

it('does not return 1240 for "1204" when 1204 exists', () => {
  expect(findLabels('1204')).toEqual(['Oak Hill Dental']);
});

it('ranks a whole house number above longer numbers that start with it', () => {
  expect(findLabels('12')[0]).toBe('Peña Bakery');
});

it('ranks a label above a mention in the notes', () => {
  expect(findLabels('dental')).toEqual(['Oak Hill Dental', 'Corner Deli']);
});

it('keeps the input order among equal matches', () => {
  expect(findLabels('oak st')).toEqual(['Corner Deli', 'Oak Hill Dental']);
});

it('matches words from different fields in any order', () => {
  expect(findLabels('willow maple')).toEqual(['Maple Court']);
});

it('ignores case and accents', () => {
  expect(findLabels('PENA')).toEqual(['Peña Bakery']);
});

it('matches an extra code', () => {
  expect(findLabels('9055*')).toEqual(['Peña Bakery']);
});

it('tolerates a typo', () => {
  expect(findLabels('mapel court')).toEqual(['Maple Court']);
});

it('returns nothing for unrelated text', () => {
  expect(findLabels('zzqx')).toEqual([]);
});
