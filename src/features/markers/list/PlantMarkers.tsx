// TODO: implement.
/** A full-width section with one plant's markers in one list, and Add marker. */
export function PlantMarkers(_props: { listId: string; entryId: string }) {
  return null;
}
