import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

const [CLAIM_DP, SWIPE_DP] = [16, 56];

/** Wear OS goes back by a swipe to the right, from anywhere on the screen. */
export const SwipeBack = ({
  onSwipe,
  children,
}: {
  onSwipe: () => void;
  children: ReactNode;
}): ReactNode => {
  const start = useRef({ pageX: 0, pageY: 0 });
  const hasGoneRight = ({ nativeEvent }: GestureResponderEvent, distanceDp: number): boolean => {
    const across = nativeEvent.pageX - start.current.pageX;
    return across > distanceDp && across > 2 * Math.abs(nativeEvent.pageY - start.current.pageY);
  };
  return (
    <View
      style={styles.fill}
      onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY } }) => {
        start.current = { pageX, pageY };
        return false;
      }}
      onMoveShouldSetResponderCapture={(event) => hasGoneRight(event, CLAIM_DP)}
      onResponderRelease={(event) => {
        if (hasGoneRight(event, SWIPE_DP)) onSwipe();
      }}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
