import { formatKm } from '@lamppost/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { CHART_SECTIONS, chartScale } from '@/src/feed/chartScale';
import { fonts, themedStyles, usePalette } from '@/src/theme';

const PLOT_HEIGHT = 96;

/** The axis' labels grow with the system's text size, and the chart would cut them short. */
const useAxisWidth = (): number => 42 * useWindowDimensions().fontScale;

export interface ChartKind {
  title: string;
  unit: string;
  /** The axis' lines fall on multiples of this. */
  grain: number;
  format: (value: number) => string;
  leastOnTop?: boolean;
}

interface PlotProps {
  kind: ChartKind;
  series: (number | null)[];
}

const measuredOf = (series: PlotProps['series']): number[] =>
  series.filter((value) => value !== null);

function Plot({ kind, series, width }: PlotProps & { width: number }): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  const axisWidth = useAxisWidth();
  const { scale, data } = useMemo(() => {
    const scale = chartScale(measuredOf(series), kind.grain, kind.leastOnTop);
    const data = series.map((value) => ({
      value: value === null ? undefined : scale.heightOf(value),
    }));
    return { scale, data };
  }, [kind, series]);

  return (
    <LineChart
      data={data}
      interpolateMissingValues={false}
      maxValue={scale.span}
      noOfSections={CHART_SECTIONS}
      yAxisLabelTexts={scale.ticks.map((tick) => kind.format(tick))}
      width={width - axisWidth}
      height={PLOT_HEIGHT}
      adjustToWidth
      initialSpacing={0}
      disableScroll
      hideDataPoints
      color={colors.accent}
      thickness={2}
      rulesType="solid"
      rulesColor={colors.border}
      xAxisColor={colors.border}
      xAxisLabelsHeight={0}
      yAxisThickness={0}
      yAxisLabelWidth={axisWidth}
      yAxisTextStyle={styles.tick}
    />
  );
}

/** One measure along the run. A gap in it stays a gap, and with nothing measured there is no chart. */
export function RunChart({
  kind,
  series,
  distanceM,
}: PlotProps & { distanceM: number }): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const axisWidth = useAxisWidth();
  const measured = measuredOf(series);
  if (measured.length < 2) return null;

  const extremes = new Set(
    [Math.min(...measured), Math.max(...measured)].map((value) => kind.format(value)),
  );
  const range = `${[...extremes].join(' to ')} ${kind.unit}`;
  return (
    <Card accessible role="img" aria-label={`${kind.title} chart: ${range}`}>
      <Row style={styles.spread}>
        <Text variant="strong">{kind.title}</Text>
        <Text variant="small" tone="muted">
          {range}
        </Text>
      </Row>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View style={styles.plot}>
          {width > 0 && <Plot kind={kind} series={series} width={width} />}
        </View>
        <Row style={[styles.spread, { paddingLeft: axisWidth }]}>
          <Text style={styles.tick}>0</Text>
          <Text style={styles.tick}>{formatKm(distanceM / 2, 1)}</Text>
          <Text style={styles.tick}>{formatKm(distanceM, 1)} km</Text>
        </Row>
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  spread: { justifyContent: 'space-between', flexWrap: 'wrap' },
  plot: { height: PLOT_HEIGHT + 14 },
  tick: { fontFamily: fonts.regular, fontSize: 12, color: colors.muted },
}));
