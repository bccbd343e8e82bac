// TODO: implement.
/** The Image search and Encyclopedia chips. */
export function PlantLinks(_props: { scientificName: string }) {
  return null;
}
