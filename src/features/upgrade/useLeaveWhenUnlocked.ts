import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { StackRoutes } from '@/types/Routes';

/** Continues what the user was doing, whether a tap or a later approval unlocked the app. */
export function useLeaveWhenUnlocked(isUnlocked: boolean, { nextRoute }: StackRoutes['Upgrade']) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isUnlocked && isFocused) {
      navigation.dispatch(nextRoute ? StackActions.replace(nextRoute, {}) : StackActions.pop());
    }
  }, [isUnlocked, isFocused, navigation, nextRoute]);
}
