import type { MapPoint, MapScene } from '@walkboard/domain/api/maps';
import { clusterByGrid, YMapClusterer, type Feature } from '@yandex/ymaps3-clusterer';
import type { LngLat, LngLatBounds, YMap, YMapEntity } from '@yandex/ymaps3-types';
import { create } from '../dom';

/** About half a kilometre, which also gives a single point a sensible zoom. */
const LEAST_MARGIN_DEGREES = 0.005;

const placeOf = ({ lng, lat }: MapPoint): LngLat => [lng, lat];
const pointOf = (feature: Feature) => feature.properties?.point as MapPoint;

function reach(values: number[]) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max((most - least) * 0.2, LEAST_MARGIN_DEGREES);
  return [least - margin, most + margin] as const;
}

/** From the top left to the bottom right. */
function boundsOf(points: MapPoint[]): LngLatBounds {
  const [west, east] = reach(points.map(({ lng }) => lng));
  const [south, north] = reach(points.map(({ lat }) => lat));
  return [
    [west, north],
    [east, south],
  ];
}

/** Gives the function that shows a scene. The view moves only when the places change, not under a person's hand. */
export function sceneDrawer(container: HTMLElement, onPick: (ids: string[]) => void) {
  let map: YMap | undefined;
  let drawn: YMapEntity<unknown>[] = [];
  let framed = '';

  function marker(coordinates: LngLat, label: string, points: MapPoint[]) {
    const title = points.map((point) => point.title).join('\n');
    function onclick() {
      onPick(points.map(({ id }) => id));
      if (points.length > 1) map?.setLocation({ bounds: boundsOf(points), duration: 300 });
    }
    const className = points.length > 1 ? 'pin cluster' : 'pin';
    return new ymaps3.YMapMarker(
      { coordinates },
      create('button', { className, textContent: label, title, ariaLabel: title, onclick }),
    );
  }

  const pin = (point: MapPoint) => marker(placeOf(point), point.label, [point]);

  function route({ points, colors }: MapScene) {
    const geometry = { type: 'LineString' as const, coordinates: points.map(placeOf) };
    const lines =
      points.length > 1
        ? [new ymaps3.YMapFeature({ geometry, style: { stroke: [{ width: 4, color: colors.pin }] } })]
        : [];
    return [...lines, ...points.map(pin)];
  }

  const clusters = ({ points }: MapScene) =>
    new YMapClusterer({
      method: clusterByGrid({ gridSize: 72 }),
      features: points.map((point) => ({
        type: 'Feature',
        id: point.id,
        geometry: { type: 'Point', coordinates: placeOf(point) },
        properties: { point },
      })),
      marker: (feature) => pin(pointOf(feature)),
      cluster: (coordinates, features) => marker(coordinates, String(features.length), features.map(pointOf)),
    });

  return (scene: MapScene) => {
    const bounds = boundsOf(scene.points);
    container.style.setProperty('--pin', scene.colors.pin);
    container.style.setProperty('--on-pin', scene.colors.onPin);
    map ??= new ymaps3.YMap(container, { location: { bounds } }, [
      new ymaps3.YMapDefaultSchemeLayer({}),
      new ymaps3.YMapDefaultFeaturesLayer({}),
    ]);
    map.update({ theme: scene.theme });
    if (framed !== bounds.join()) map.setLocation({ bounds });
    framed = bounds.join();
    for (const entity of drawn) map.removeChild(entity);
    drawn = scene.isRoute ? route(scene) : [clusters(scene)];
    for (const entity of drawn) map.addChild(entity);
  };
}
