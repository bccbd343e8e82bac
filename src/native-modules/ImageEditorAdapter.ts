import NativeImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';
import { convertPathToUri, convertUriToPath } from '@/native-modules/fileUris';
import type {
  ImageEditor,
  ImageFile,
  ImageSize,
  ResizeOptions,
} from '@/types/services/ImageEditor';
import { fitImageSize } from '@/utils/fitImageSize';

export async function getImageSize(path: string): Promise<ImageSize> {
  const { width, height } = await Image.getSize(convertPathToUri(path));
  if (!(width > 0 && height > 0)) {
    throw new Error(`Image size must be positive, got ${width}x${height} for ${path}`);
  }
  return { width, height };
}

async function resizeImage(source: ImageFile, options: ResizeOptions): Promise<ImageFile> {
  const { uri } = await NativeImageEditor.cropImage(convertPathToUri(source.path), {
    offset: { x: 0, y: 0 },
    size: { width: source.width, height: source.height },
    displaySize: fitImageSize(source, options.maxEdgeLength),
    format: 'jpeg',
    quality: options.quality,
  });
  // Read from the file, because Android reports the size before the orientation is applied.
  const path = convertUriToPath(uri);
  return { path, ...(await getImageSize(path)) };
}

export function createImageEditorAdapter(): ImageEditor {
  return { getImageSize, resizeImage };
}
