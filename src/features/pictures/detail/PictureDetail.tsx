import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { BottomBar } from '@/components/BottomBar';
import { IconButton } from '@/components/IconButton';
import { NavigationBar } from '@/components/NavigationBar';
import { ToolbarButton } from '@/components/ToolbarButton';
import { OpeningTransition } from '@/features/pictures/detail/OpeningTransition';
import { PictureInfo } from '@/features/pictures/detail/PictureInfo';
import { PicturePager } from '@/features/pictures/detail/PicturePager';
import { ThumbnailStrip } from '@/features/pictures/detail/ThumbnailStrip';
import { usePictureDetailActions } from '@/features/pictures/detail/usePictureDetailActions';
import type { PictureWindow } from '@/systems/pictures/PictureWindow';
import type { Rectangle } from '@/types/Geometry';
import { formatNumber } from '@/utils/formatText';

interface PictureDetailProps {
  pictureWindow: PictureWindow;
  tileFrame?: Rectangle;
  onIndexChange(index: number): void;
}

export function PictureDetail({ pictureWindow, tileFrame, onIndexChange }: PictureDetailProps) {
  const { picture, index, totalCount, offset } = pictureWindow;
  const { toolbarActions, showMoreMenu, changePlant } = usePictureDetailActions(picture);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <NavigationBar
        title={`${formatNumber(index + 1)} of ${formatNumber(totalCount)}`}
        trailing={<IconButton icon={Ellipsis} label="More actions" onPress={showMoreMenu} />}
      />
      <OpeningTransition sourceFrame={tileFrame}>
        <PicturePager
          pictureWindow={pictureWindow}
          onIndexChange={onIndexChange}
          onTap={() => setIsExpanded(!isExpanded)}
        />
      </OpeningTransition>
      {!isExpanded && (
        <>
          {totalCount > 1 && (
            <ThumbnailStrip
              key={offset}
              pictureWindow={pictureWindow}
              onIndexChange={onIndexChange}
            />
          )}
          <PictureInfo key={picture.id} picture={picture} onLabel={changePlant} />
          <BottomBar className="items-start gap-0 bg-black px-1">
            {toolbarActions.map((action) => (
              <ToolbarButton key={action.label} {...action} />
            ))}
          </BottomBar>
        </>
      )}
    </>
  );
}
