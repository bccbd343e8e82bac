import { renderHook } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useBottomInset } from '@/hooks/useBottomInset';

test.each([
  [34, { paddingBottom: 34, keyboardVerticalOffset: -24 }],
  [0, { paddingBottom: 10, keyboardVerticalOffset: 0 }],
])('a bottom inset of %d pt leaves minPadding above the keyboard', (bottom, expectedInset) => {
  const insets = { top: 0, left: 0, right: 0, bottom };

  const { result } = renderHook(() => useBottomInset(10), {
    wrapper: (props) => <SafeAreaInsetsContext {...props} value={insets} />,
  });

  expect(result.current).toEqual(expectedInset);
});
