import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

interface PictureProps {
  /** What the picture shows, for someone who cannot see it. */
  label: string;
  height: number;
  children: (width: number) => ReactNode;
}

/** A chart as wide as its place. */
export const Picture = ({ label, height, children }: PictureProps): ReactNode => {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
};
