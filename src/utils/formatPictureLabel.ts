/** Describes a picture for screen readers. */
export function formatPictureLabel(scientificName: string | null): string {
  return scientificName === null ? 'Unlabelled picture' : `Picture of ${scientificName}`;
}
