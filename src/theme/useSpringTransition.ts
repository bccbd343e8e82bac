import { useReducedMotion } from 'react-native-reanimated';

const QUICK_SPRING = { type: 'spring', speed: 22, bounciness: 1 } as const;
const INSTANT_TRANSITION = { type: 'timing', duration: 0 } as const;

/** The `transition` for Motion components. It is instant when the user has reduced motion. */
export function useSpringTransition() {
  return useReducedMotion() ? INSTANT_TRANSITION : QUICK_SPRING;
}
