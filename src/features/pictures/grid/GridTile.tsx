import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { PictureTile } from '@/components/PictureTile';
import type { GridPicture } from '@/features/pictures/grid/gridRows';
import type { Selection } from '@/hooks/createSelection';
import type { PictureSequence } from '@/systems/pictures/PictureSequences';
import type { Rectangle } from '@/types/Geometry';

interface GridTileProps {
  picture: GridPicture;
  sequence: PictureSequence;
  selection?: Selection;
}

/** A tap opens the picture, or toggles it in selection mode. */
export function GridTile({ picture, sequence, selection }: GridTileProps) {
  const navigation = useNavigation();
  const isSelected = useValue(() =>
    selection?.isActive() ? selection.getSelectedIds().has(picture.id) : undefined
  );
  const isPlantNamedAbove =
    picture.section?.field === 'entryId' || Boolean(sequence.filter.entryId);

  function handlePress(tileFrame?: Rectangle) {
    if (selection?.isActive()) {
      selection.setIdsSelected([picture.id], !isSelected);
    } else {
      navigation.navigate('PictureDetail', { ...sequence, pictureId: picture.id, tileFrame });
    }
  }

  return (
    <PictureTile
      picture={picture}
      captionField={isPlantNamedAbove ? 'date' : 'name'}
      isSelected={isSelected}
      onPress={handlePress}
      onLongPress={selection && (() => selection.setIdsSelected([picture.id], true))}
    />
  );
}
