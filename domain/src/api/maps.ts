import { defineRoutes } from './route';

export interface MapPoint {
  id: string;
  lat: number;
  lng: number;
  /** Written on the pin. */
  label: string;
  /** Shown on hover, and spoken by a screen reader. */
  title: string;
}

/** What the app posts to the map page. */
export interface MapScene {
  points: MapPoint[];
  /** A line through the points in their order; otherwise near ones are clustered. */
  isRoute: boolean;
  theme: 'light' | 'dark';
  colors: { pin: string; onPin: string };
}

/** What the map page posts back. */
export type MapReport = { type: 'ready' | 'failed' | 'noKey' } | { type: 'picked'; ids: string[] };

export const mapRoutes = defineRoutes({
  getMapPage: {
    method: 'GET',
    path: '/map',
    summary: 'The page that draws the points which the app posts to it. It holds no data of its own.',
    access: 'public',
    reply: 'text/html; charset=utf-8',
  },
});
