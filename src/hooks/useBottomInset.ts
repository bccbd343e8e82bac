import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Returns the padding that keeps a view above the home indicator, and the `KeyboardAvoidingView`
 * offset that lets the keyboard cover all but `minPadding` of it.
 */
export function useBottomInset(minPadding: number) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, minPadding);
  return { paddingBottom, keyboardVerticalOffset: minPadding - paddingBottom };
}
