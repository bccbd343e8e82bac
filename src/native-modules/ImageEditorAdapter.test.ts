import NativeImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';
import { createImageEditorAdapter } from '@/native-modules/ImageEditorAdapter';

jest.mock('@react-native-community/image-editor', () => ({
  cropImage: jest.fn(async () => ({ uri: 'file:///cache/resized.jpg' })),
}));

test('resizing scales the whole upright image to a JPEG', async () => {
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 540, height: 720 });

  await createImageEditorAdapter().resizeImage(
    { path: '/documents/a.jpg', width: 3000, height: 4000 },
    { maxEdgeLength: 720, quality: 0.8 }
  );

  expect(NativeImageEditor.cropImage).toHaveBeenCalledWith('file:///documents/a.jpg', {
    offset: { x: 0, y: 0 },
    size: { width: 3000, height: 4000 },
    displaySize: { width: 540, height: 720 },
    format: 'jpeg',
    quality: 0.8,
  });
});
