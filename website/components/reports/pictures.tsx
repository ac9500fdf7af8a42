import {
  mapsApi,
  TILE_POINTS,
  urlOf,
  type ColorScheme,
  type LatLon,
  type RouteSegments,
} from '@lamppost/core';
import type { ReactNode } from 'react';
import { FRAME, frameAround, type MapFrame } from '../../src/reports/mapFrame';
import { useMapEdition } from '../../src/reports/queries';

const BOX = 'max-w-full overflow-hidden rounded-control bg-raised';

function Tiles({ tiles }: Pick<MapFrame, 'tiles'>): ReactNode {
  const edition = useMapEdition();
  if (edition === undefined) return null;
  return tiles.map(({ left, top, ...tile }) => {
    const url = (scheme: ColorScheme): string =>
      urlOf(mapsApi.tile, { params: { ...tile, edition, scheme } });
    return (
      <picture key={url('light')}>
        <source media="(prefers-color-scheme: dark)" srcSet={url('dark')} />
        <img
          alt=""
          src={url('light')}
          width={TILE_POINTS}
          style={{ left, top }}
          className="absolute"
        />
      </picture>
    );
  });
}

function StillMap({
  label,
  tiles,
  children,
}: Pick<MapFrame, 'tiles'> & { label: string; children: ReactNode }): ReactNode {
  return (
    <figure style={FRAME} className={`${BOX} relative flex justify-center`}>
      <div style={FRAME} className="relative shrink-0">
        <Tiles tiles={tiles} />
        <svg role="img" aria-label={label} {...FRAME} className="relative">
          {children}
        </svg>
      </div>
      <figcaption className="absolute right-0 bottom-0 rounded-tl-md bg-surface pr-2 pl-1.5 text-[10px] text-muted">
        © OpenStreetMap contributors
      </figcaption>
    </figure>
  );
}

export function PinMap({ position }: { position: LatLon }): ReactNode {
  const { place, tiles } = frameAround([position]);
  const [cx, cy] = place(position);
  return (
    <StillMap label="Where the station stands" tiles={tiles}>
      <circle cx={cx} cy={cy} r={24} className="fill-lamp/30" />
      <circle cx={cx} cy={cy} r={11} strokeWidth={2.5} className="fill-lamp stroke-on-lamp" />
    </StillMap>
  );
}

export function RouteMap({ route }: { route: RouteSegments }): ReactNode {
  if (route.length === 0) {
    return (
      <p
        style={FRAME}
        className={`${BOX} grid place-items-center p-10 text-center text-sm text-muted`}
      >
        The runner’s privacy zone hides all of this route.
      </p>
    );
  }
  const { place, tiles } = frameAround(route.flat());
  const path = route.map((segment) => `M${segment.map(place).join(' ')}`).join('');
  return (
    <StillMap label="The route without its start and end" tiles={tiles}>
      <g fill="none" strokeLinecap="round" strokeLinejoin="round">
        <path d={path} strokeWidth={6} className="stroke-on-lamp" />
        <path d={path} strokeWidth={3.5} className="stroke-lamp" />
      </g>
    </StillMap>
  );
}

export function Photo({ url }: { url: string }): ReactNode {
  return <img src={url} alt="Their profile photo" className="size-36 rounded-full" />;
}
