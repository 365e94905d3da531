import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';
import type { ChartScale } from '../../domain/common/chartScale';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook, usePalette } from '../../theme/theme';
import { FONT_FAMILIES } from '../../theme/typography';
import { AppText } from '../AppText';
import { useLayoutWidth } from '../useLayoutWidth';

export interface ChartColumn {
  /** The axis label. Repeated and overlapping labels are not drawn. */
  label: string;
  /** Shown above the chart when the column is tapped. */
  description: string;
}

export interface ChartGeometry {
  columnWidth: number;
  /** Returns the center of the column. */
  getX: (columnIndex: number) => number;
  getY: (value: number) => number;
}

export interface ChartProps {
  /** The text alternative of the whole chart. */
  summary: string;
  height: number;
  formatTick: (value: number) => string;
}

interface ChartFrameProps extends ChartProps {
  scale: ChartScale;
  columns: ChartColumn[];
  renderPlot: (geometry: ChartGeometry, selectedIndex: number | null) => ReactNode;
}

const FONT_SIZE = 12;
const CHARACTER_WIDTH = 7;
const TOP_MARGIN = 10;
const BOTTOM_MARGIN = 22;
const MIN_LABEL_SPACING = 34;
const MAX_TAP_TARGET_COUNT = 40;

function listDrawnLabelIndexes(labels: string[], columnWidth: number): number[] {
  const indexes: number[] = [];
  // Iterating from the right keeps the most recent label.
  for (let index = labels.length - 1; index >= 0; index -= 1) {
    const hasSpace = ((indexes.at(-1) ?? Infinity) - index) * columnWidth >= MIN_LABEL_SPACING;
    if (hasSpace && labels[index] !== labels[index - 1]) indexes.push(index);
  }
  return indexes;
}

/** The axes, the grid and the selection by tap that all charts share. */
export function ChartFrame({
  summary,
  height,
  scale,
  columns,
  formatTick,
  renderPlot,
}: ChartFrameProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const labels = columns.map(({ label }) => label);
  const { width, onLayout } = useLayoutWidth();
  const axisWidth = (Math.max(...scale.ticks.map((tick) => formatTick(tick).length)) + 1) * CHARACTER_WIDTH;
  const columnWidth = ((width ?? 0) - axisWidth) / labels.length;
  const plotHeight = height - TOP_MARGIN - BOTTOM_MARGIN;
  const geometry: ChartGeometry = {
    columnWidth,
    getX: (columnIndex) => axisWidth + (columnIndex + 0.5) * columnWidth,
    getY: (value) => TOP_MARGIN + (plotHeight * (scale.max - value)) / (scale.max - scale.min),
  };
  const textProps = { fontFamily: FONT_FAMILIES.semiBold, fontSize: FONT_SIZE, fill: palette.textMuted };
  const tapTargetCount = Math.min(labels.length, MAX_TAP_TARGET_COUNT);
  const tapIndexes = Array.from({ length: tapTargetCount }, (_, index) =>
    Math.floor(((index + 0.5) * labels.length) / tapTargetCount),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={onLayout}
      style={{ height, marginTop: SPACING.tiny }}
    >
      {width !== null && (
        <Svg width={width} height={height}>
          {scale.ticks.map((tick) => (
            <G key={tick}>
              <Line
                x1={axisWidth}
                x2={width}
                y1={geometry.getY(tick)}
                y2={geometry.getY(tick)}
                stroke={palette.border}
                strokeDasharray={tick === scale.min ? undefined : '2 4'}
              />
              <SvgText {...textProps} y={geometry.getY(tick) + 4}>
                {formatTick(tick)}
              </SvgText>
            </G>
          ))}
          {renderPlot(geometry, selectedIndex)}
          {listDrawnLabelIndexes(labels, columnWidth).map((index) => (
            <SvgText
              key={index}
              {...textProps}
              x={Math.min(geometry.getX(index), width - FONT_SIZE)}
              y={height - 4}
              textAnchor="middle"
            >
              {labels[index]}
            </SvgText>
          ))}
        </Svg>
      )}
      {selectedIndex !== null && (
        <View style={styles.tooltip}>
          <AppText variant="captionStrong">{columns[selectedIndex]?.description}</AppText>
        </View>
      )}
      <View aria-hidden style={[styles.tapTargets, { left: axisWidth }]}>
        {tapIndexes.map((index) => (
          <Pressable
            key={index}
            tabIndex={-1}
            onPress={() => setSelectedIndex(index === selectedIndex ? null : index)}
            style={styles.tapTarget}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  tooltip: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.tag,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
  tapTargets: { position: 'absolute', top: 0, bottom: 0, right: 0, flexDirection: 'row' },
  tapTarget: { flex: 1 },
}));
