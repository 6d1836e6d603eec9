import Fuse from 'fuse.js';
import type { AddressFields } from '../store/address.types';

interface SearchText {
  /** Label, street, building info and codes. */
  primary: string;
  /** Instructions and private notes. */
  secondary: string;
}

const FUZZY_OPTIONS = { threshold: 0.35, ignoreLocation: true };

// The store replaces an address object on each edit, so a cached entry is never stale.
const searchTextCache = new WeakMap<AddressFields, SearchText>();

/**
 * Returns the addresses with a word that starts with each word of `query`, best match first; equal matches keep
 * the order of `addresses`. Fuzzy matching runs only when there is none, so "1204" does not
 * return 1240 beside 1204.
 */
export function searchAddresses<Address extends AddressFields>(
  addresses: Address[],
  query: string,
): Address[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') {
    return addresses;
  }
  const exactMatches = findExactMatches(addresses, normalizedQuery.split(' '));
  return exactMatches.length > 0
    ? exactMatches
    : findFuzzyMatches(addresses, normalizedQuery);
}

function findExactMatches<Address extends AddressFields>(
  addresses: Address[],
  words: string[],
): Address[] {
  return addresses
    .map(address => {
      const text = getSearchText(address);
      const cost = words.reduce(
        (sum, word) => sum + getMatchCost(text, word),
        0,
      );
      return { address, cost };
    })
    .filter(match => match.cost < Infinity)
    .sort((left, right) => left.cost - right.cost)
    .map(match => match.address);
}

function findFuzzyMatches<Address extends AddressFields>(
  addresses: Address[],
  query: string,
): Address[] {
  const texts = addresses.map(address => getSearchText(address).primary);
  return new Fuse(texts, FUZZY_OPTIONS)
    .search(query)
    .flatMap(result => addresses[result.refIndex] ?? []);
}

/** Lower is better: a whole word, a prefix, a prefix in the notes, no match. */
function getMatchCost(
  { primary, secondary }: SearchText,
  word: string,
): number {
  const prefix = ` ${word}`;
  if (primary.includes(prefix)) {
    return primary.includes(`${prefix} `) ? 0 : 1;
  }
  return secondary.includes(prefix) ? 2 : Infinity;
}

function getSearchText(address: AddressFields): SearchText {
  let text = searchTextCache.get(address);
  if (!text) {
    const { label, street, unitInfo, gateCode, extraCodes } = address;
    const extraCodeTexts = extraCodes.flatMap(extra => [
      extra.label,
      extra.code,
    ]);
    text = {
      primary: joinFields([
        label,
        street,
        unitInfo,
        gateCode,
        ...extraCodeTexts,
      ]),
      secondary: joinFields([address.instructions, address.privateNotes]),
    };
    searchTextCache.set(address, text);
  }
  return text;
}

/** Every word in the result has a space on both sides. */
function joinFields(fields: string[]): string {
  return ` ${normalizeText(fields.join(' '))} `;
}

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[\s.,;:#*/()-]+/g, ' ')
    .trim();
}
