import { Linking } from 'react-native';
import { createLinksAdapter } from '@/native-modules/LinksAdapter';

test('a URL that no app handles is rejected', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await expect(createLinksAdapter().openUrl('geo:45,-121')).rejects.toThrow('No Activity found');
});
