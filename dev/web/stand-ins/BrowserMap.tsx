import 'maplibre-gl/dist/maplibre-gl.css';
import { addProtocol, Map as GlMap, Marker, setWorkerUrl, type StyleSpecification } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { Protocol } from 'pmtiles';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import {
  type MapMarker,
  type MapViewProps,
  mapZoomRange,
  markerAnchorOffset,
} from '../../../app/src/ports/maps';

setWorkerUrl(workerUrl);
addProtocol('pmtiles', new Protocol().tile);

function BrowserMarker({ map, marker }: { map: GlMap; marker: MapMarker }): ReactNode {
  const { position, label, content, onPress } = marker;
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const glMarker = new Marker({ element, anchor: 'top', offset: [0, -markerAnchorOffset] })
      .setLngLat([position.lng, position.lat])
      .addTo(map);
    return () => void glMarker.remove();
  }, [map, element, position.lng, position.lat]);

  return createPortal(
    onPress ? (
      <button aria-label={label} onClick={onPress} style={{ padding: 0, border: 0, background: 'none' }}>
        {content}
      </button>
    ) : (
      <div role="img" aria-label={label}>
        {content}
      </div>
    ),
    element,
  );
}

export default function BrowserMap(props: MapViewProps): ReactNode {
  const { mapStyle, targetCamera, markers } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<GlMap>();

  const reportError = useEffectEvent(props.onError);
  const reportCamera = useEffectEvent((moved: GlMap) => {
    const { lng, lat } = moved.getCenter().wrap();
    props.onCameraChange({ center: { lng, lat }, zoom: moved.getZoom() });
  });
  const moveCamera = useEffectEvent(
    () => void map?.easeTo({ ...targetCamera, duration: props.transitionMs }),
  );
  const createMap = useEffectEvent(
    (container: HTMLElement) =>
      new GlMap({
        container,
        ...targetCamera,
        minZoom: mapZoomRange.min,
        maxZoom: mapZoomRange.max,
        maxPitch: 0,
        dragRotate: false,
        interactive: props.isInteractive,
        attributionControl: typeof mapStyle === 'string' && { compact: true },
        locale: { 'Map.Title': props.label },
      }),
  );

  useEffect(() => {
    if (!containerRef.current) return;
    try {
      const created = createMap(containerRef.current);
      created.on('moveend', () => reportCamera(created));
      created.on('error', (event) => {
        if (!('sourceId' in event)) reportError();
      });
      setMap(created);
      return () => created.remove();
    } catch {
      // The constructor throws when WebGL is unavailable.
      reportError();
    }
  }, []);

  useEffect(
    () => void map?.setStyle(mapStyle as StyleSpecification | string, { diff: false }),
    [map, mapStyle],
  );
  useEffect(() => moveCamera(), [targetCamera]);

  return (
    <div ref={containerRef} style={{ position: 'absolute', inset: 0 }}>
      {map && markers.map((marker) => <BrowserMarker key={marker.key} map={map} marker={marker} />)}
    </div>
  );
}
