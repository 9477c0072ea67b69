// Version 2 of mapbox-gl, which @rnmapbox/maps asks for, ships no types. These are the parts in use.

declare module 'mapbox-gl' {
  type Pair = [number, number];

  export interface MapTap {
    point: { x: number; y: number };
    lngLat: { wrap(): { lat: number; lng: number } };
  }

  export function supported(): boolean;

  export class Map {
    constructor(options: {
      container: HTMLElement;
      accessToken: string;
      style: string;
      bounds: number[];
      fitBoundsOptions: { padding: number };
    });
    on(event: 'load' | 'error', listener: () => void): this;
    on(event: 'click', listener: (tap: MapTap) => void): this;
    addSource(id: string, source: { type: 'geojson'; data: object }): this;
    getSource(id: string): { setData(data: object): unknown };
    addLayer(layer: {
      id: string;
      type: string;
      source: string;
      layout?: object;
      paint: object;
    }): this;
    queryRenderedFeatures(
      box: [Pair, Pair],
      options: { layers: string[] }
    ): { properties: { id?: string } }[];
    easeTo(camera: { center: Pair }): this;
    resize(): this;
    remove(): void;
  }
}
