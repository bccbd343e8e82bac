/** Returns the address of a web image search for `scientificName`. */
export function buildImageSearchUrl(scientificName: string): string {
  return `https://www.google.com/search?tbm=isch&q=${encodeURIComponent(scientificName)}`;
}

/** Returns an address that opens the Wikipedia article, or search results when there is none. */
export function buildEncyclopediaUrl(scientificName: string): string {
  return `https://en.wikipedia.org/w/index.php?search=${encodeURIComponent(scientificName)}`;
}
