import { Marker, type Map as MapLibre } from 'maplibre-gl';
import { useEffect, useReducer, useState, type CSSProperties, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '@/src/devices/map';

const LIKE_A_VIEW: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  position: 'relative',
  padding: 0,
  border: 0,
  background: 'none',
};

interface Props {
  map: MapLibre;
  marker: MapMarker;
  zIndex: number;
}

export function PreviewMarker({ map, marker, zIndex }: Props): ReactNode {
  const { position, label, size, content, onPress, onDragEnd } = marker;
  const [pin] = useState(() => new Marker({ element: document.createElement('div') }));
  const [dropCount, countDrop] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    pin.setLngLat([position.lon, position.lat]);
  }, [pin, position.lat, position.lon, dropCount]);

  const pointerEvents = onPress || onDragEnd ? 'auto' : 'none';
  useEffect(() => {
    Object.assign(pin.getElement().style, { zIndex, pointerEvents });
  }, [pin, zIndex, pointerEvents]);

  useEffect(() => {
    pin.addTo(map);
    // MapLibre calls every marker a button named "Map marker".
    for (const name of ['role', 'aria-label']) pin.getElement().removeAttribute(name);
    return () => void pin.remove();
  }, [map, pin]);

  useEffect(() => {
    pin.setDraggable(onDragEnd !== undefined);
    const drops = pin.on('dragend', () => {
      const { lat, lng } = pin.getLngLat().wrap();
      onDragEnd?.({ lat, lon: lng });
      countDrop();
    });
    return () => drops.unsubscribe();
  }, [pin, onDragEnd]);

  const style = { ...LIKE_A_VIEW, ...size };
  return createPortal(
    onPress ? (
      <button
        type="button"
        aria-label={label}
        onClick={() => onPress()}
        style={{ ...style, cursor: 'pointer' }}
      >
        {content}
      </button>
    ) : (
      <div role="img" aria-label={label} style={{ ...style, cursor: onDragEnd && 'move' }}>
        {content}
      </div>
    ),
    pin.getElement(),
  );
}
