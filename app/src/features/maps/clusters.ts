import Supercluster from 'supercluster';
import type { Position } from '../../ports/location';
import { mapZoomRange } from '../../ports/maps';

const clusterRadiusPoints = 60;

export interface Cluster<Item> {
  position: Position;
  items: Item[];
  /** The zoom at which it splits. Undefined for one item, or for items that overlap at every zoom. */
  expansionZoom?: number;
}

/** Indexes `items` and returns a function that groups them for a zoom level. */
export function createClusterIndex<Item extends Position>(items: Item[]): (zoom: number) => Cluster<Item>[] {
  const index = new Supercluster<{ item: Item }>({ radius: clusterRadiusPoints, maxZoom: mapZoomRange.max });
  index.load(
    items.map((item) => ({
      type: 'Feature',
      properties: { item },
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
    })),
  );

  return (zoom) =>
    index.getClusters([-180, -90, 180, 90], Math.floor(zoom)).map(({ properties, geometry }) => {
      if (!('cluster_id' in properties)) return { position: properties.item, items: [properties.item] };

      const [lng = 0, lat = 0] = geometry.coordinates;
      const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
      return {
        position: { lat, lng },
        items: index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.item),
        expansionZoom: expansionZoom <= mapZoomRange.max ? expansionZoom : undefined,
      };
    });
}
