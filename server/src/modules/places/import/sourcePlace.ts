import type { Place } from '../../../../../domain/places/place.ts';

/** A place as a file states it. */
export type SourcePlace = Omit<Place, 'address' | 'website'> &
  Partial<Record<'street' | 'city' | 'postcode' | 'website', string>>;

export type PlaceFile = {
  places: SourcePlace[];
  /** One line for each skipped row, or for each kind of skipped element. */
  skipMessages: string[];
};

/** Adds a missing scheme. Returns null for anything but the address of a web page. */
export function normalizeWebsite(text = ''): string | null {
  const [firstAddress = ''] = text.trim().split(';');
  const url = URL.parse(/^[a-z]+:/i.test(firstAddress) ? firstAddress : `https://${firstAddress}`);
  const isWebPage = url && /^https?:$/.test(url.protocol) && url.hostname.includes('.');
  return isWebPage && !url.username ? url.href : null;
}
