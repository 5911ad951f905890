import { UserFacingError } from '../errors';

/** Shop apps share a product as a description followed by its link. */
const TRAILING_LINK = /(?:^|\s)(https?:\/\/\S+)$/i;

/**
 * Returns the normalised http(s) URL that ends `text`, or `null` for blank `text`.
 * Throws a `UserFacingError` if there is none.
 */
export function parseLink(text: string): string | null {
  if (text.trim() === '') return null;
  const link = TRAILING_LINK.exec(text.trim())?.[1];
  if (!link || !URL.canParse(link)) throw new UserFacingError('Enter a valid link');
  return new URL(link).href;
}

/** Returns the host of `url` without "www.", such as "shop.example". */
export function getLinkHost(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}
