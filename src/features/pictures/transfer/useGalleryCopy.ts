// TODO: implement.
export function useGalleryCopy(): {
  copyPicture(pictureId: string): Promise<void>;
  copyListPictures(listId: string): Promise<void>;
} {
  return { copyPicture: async () => undefined, copyListPictures: async () => undefined };
}
