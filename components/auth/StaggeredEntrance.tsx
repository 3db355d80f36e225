import { type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const STAGGER_MS = 90;
const DURATION_MS = 380;
const START_OFFSET = 24;

/** Fades and slides its children up, after a delay that grows with `index`. */
export function StaggeredEntrance({
  index,
  children,
}: {
  index: number;
  children: ReactNode;
}): ReactNode {
  const progress = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * START_OFFSET }],
  }));

  useEffect(() => {
    progress.set(withDelay(index * STAGGER_MS, withTiming(1, { duration: DURATION_MS })));
  }, [index, progress]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
