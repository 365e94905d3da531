import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { getTint } from '../../theme/palettes';
import { useFillPalette } from '../../theme/theme';
import { IconBadge, type IconAppearance } from '../IconBadge';
import { MiniCard, pictureStyles, RowLines } from './pictureParts';

const GRID_PATH = 'M0 10H210M0 50H210M0 90H210';

// Each path is one category's segment of six stacked bars.
const BAR_SEGMENTS = [
  { color: 'fuel', path: 'M18 90V60M53 90V54M88 90V64M123 90V50M158 90V58M193 90V52' },
  { color: 'service', path: 'M53 52V26M123 48V38M193 50V20' },
  { color: 'parking', path: 'M18 58V48M53 24V18M88 62V54M123 36V30M158 56V44M193 18V10' },
] as const;

const ECONOMY_LINE_PATH = 'M6 24L39 38L72 20L105 46L138 40L171 60L204 54';

export function ChartCard({ icon, color, children }: IconAppearance & { children: ReactNode }): ReactNode {
  const palette = useFillPalette();
  return (
    <MiniCard layout={styles.card}>
      <View style={pictureStyles.row}>
        <IconBadge icon={icon} color={color} size={30} />
        <RowLines titleWidth={72} />
      </View>
      <Svg width={210} height={92}>
        <Path d={GRID_PATH} stroke={palette.border} />
        {children}
      </Svg>
    </MiniCard>
  );
}

export function SpendingPicture(): ReactNode {
  const palette = useFillPalette();
  return (
    <ChartCard icon="wallet" color="accentText">
      {BAR_SEGMENTS.map(({ color, path }) => (
        <Path key={color} d={path} stroke={palette[color]} strokeWidth={20} />
      ))}
    </ChartCard>
  );
}

export function FuelTrendPicture(): ReactNode {
  const palette = useFillPalette();
  return (
    <ChartCard icon="leaf" color="success">
      <Path d={`${ECONOMY_LINE_PATH}V90H6Z`} fill={getTint(palette.accent)} />
      <Path
        d={ECONOMY_LINE_PATH}
        fill="none"
        stroke={palette.fuel}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={204} cy={54} r={5} fill={palette.fuel} />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-evenly', paddingHorizontal: 14 },
});
