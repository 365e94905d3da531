import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { getTint } from '../../theme/palettes';
import { useFillPalette } from '../../theme/theme';
import { ChartCard } from './chartPictures';

const LINE_PATH = 'M6 82L44 70L80 64L118 42L160 32L204 12';

export function OdometerPicture(): ReactNode {
  const { info } = useFillPalette();
  return (
    <ChartCard icon="road" color="info">
      <Path d={`${LINE_PATH}V90H6Z`} fill={getTint(info)} />
      <Path d={LINE_PATH} fill="none" stroke={info} strokeWidth={3} strokeLinecap="round" />
      <Circle cx={204} cy={12} r={5} fill={info} />
    </ChartCard>
  );
}
