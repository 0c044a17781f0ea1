import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { PlantStage } from '@src/core/garden/garden';
import { PLANT_BOX, PLANTS } from '@src/theme/plants';
import { useTheme } from '@src/theme/ThemeScope';

export const Plant = ({ stage, width }: { stage: PlantStage; width: number }): ReactNode => {
  const { plant } = useTheme().palette;
  return (
    <Svg
      aria-hidden
      style={styles.plant}
      width={width}
      height={(width * PLANT_BOX.height) / PLANT_BOX.width}
      viewBox={`0 0 ${PLANT_BOX.width} ${PLANT_BOX.height}`}
    >
      {PLANTS[stage].map((shape, index) => {
        const colour = plant[shape.colour];
        if (shape.type === 'dot') {
          return <Circle key={index} cx={shape.x} cy={shape.y} r={shape.radius} fill={colour} />;
        }
        if (shape.type === 'fill') return <Path key={index} d={shape.path} fill={colour} />;
        return (
          <Path
            key={index}
            d={shape.path}
            stroke={colour}
            strokeWidth={shape.width}
            strokeLinecap="round"
            fill="none"
          />
        );
      })}
    </Svg>
  );
};

const styles = StyleSheet.create({ plant: { flexShrink: 0 } });
