import {
  formatNumber,
  formatPace,
  type RouteSegments,
  type RunCharts,
  type RunFigures,
  type Split,
} from '@lamppost/core';
import { memo, type ReactNode } from 'react';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RouteMap } from './RouteMap';
import { RunChart, type ChartKind } from './RunChart';
import { RunTotals } from './RunTotals';
import { Splits } from './Splits';

const CHARTS: (ChartKind & { measure: Exclude<keyof RunCharts, 'stepM'> })[] = [
  { measure: 'pace', title: 'Pace', unit: '/km', grain: 15, format: formatPace, leastOnTop: true },
  { measure: 'elevation', title: 'Elevation', unit: 'm', grain: 5, format: formatNumber },
  { measure: 'cadence', title: 'Cadence', unit: 'spm', grain: 5, format: formatNumber },
  { measure: 'heartRate', title: 'Heart rate', unit: 'bpm', grain: 5, format: formatNumber },
];

// Charts are costly to draw, and a cheer or a letter typed beside them changes nothing in them.
const Chart = memo(RunChart);

interface RunAnalysisProps {
  run: RunFigures & { splits: Split[]; charts: RunCharts };
  /** The map moves whenever this is a new array. */
  route: RouteSegments;
  /** Stands under the map, or in its place when there is no route. */
  routeNote?: string;
  /** Stands between the totals and the splits. */
  children?: ReactNode;
}

/** A run's map, totals, splits and charts, for its summary and its detail alike. */
export function RunAnalysis({ run, route, routeNote, children }: RunAnalysisProps): ReactNode {
  return (
    <Column gap="lg">
      {(route.length > 0 || routeNote) && (
        <Column gap="sm">
          {route.length > 0 && <RouteMap route={route} />}
          {routeNote && (
            <Text variant="small" tone="muted">
              {routeNote}
            </Text>
          )}
        </Column>
      )}
      <RunTotals run={run} />
      {children}
      <Splits splits={run.splits} />
      {CHARTS.map((kind) => (
        <Chart
          key={kind.measure}
          kind={kind}
          series={run.charts[kind.measure]}
          distanceM={run.distanceM}
        />
      ))}
    </Column>
  );
}
