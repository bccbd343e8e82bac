import { useEffect, useState } from 'react';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { PictureSequence } from '@/systems/pictures/PictureSequences';
import { getPictureWindow, type PictureCursor } from '@/systems/pictures/PictureWindow';

/** Follows one picture of `sequence`. When it leaves the sequence, the next one takes its index. */
export function usePictureWindow(sequence: PictureSequence, initialPictureId: string) {
  const [cursor, setCursor] = useState<PictureCursor>({
    pictureId: initialPictureId,
    fallbackIndex: 0,
  });
  const pictureWindow = useDatabaseQuery(getPictureWindow, sequence, cursor);
  const pictureId = pictureWindow?.picture.id;
  const fallbackIndex = pictureWindow?.index ?? 0;

  // A commit can move the picture to another index, or replace it with its neighbour.
  useEffect(() => {
    if (pictureId !== undefined) {
      setCursor({ pictureId, fallbackIndex });
    }
  }, [pictureId, fallbackIndex]);

  function showPictureAt(index: number) {
    const picture = pictureWindow?.pictures.find((candidate) => candidate.index === index);
    if (picture) {
      setCursor({ pictureId: picture.id, fallbackIndex: index });
    }
  }

  return { pictureWindow, showPictureAt };
}
