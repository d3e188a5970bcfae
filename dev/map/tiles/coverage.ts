/** What the browser must know about the tiles. The rest of this folder runs under Node. */
import { travel } from '@/services/map/geometry';
import { VALLEY_CENTRE } from '../../valley/geography';

/** The invented hills sink into the plain by this distance from the valley's centre. */
export const HILLS_RADIUS_KM = 64;

const edge = (bearing: number) => travel(VALLEY_CENTRE, bearing, HILLS_RADIUS_KM);
const bounds: [number, number, number, number] = [edge(270).lon, edge(180).lat, edge(90).lon, edge(0).lat];

export const VECTOR_MAX_ZOOM = 14;
export const RELIEF_TILES = { bounds, minzoom: 6, maxzoom: 13, tileSize: 512 };
