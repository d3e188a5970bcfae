import { withTimeout } from 'es-toolkit/promise';
import { attemptAsync } from 'es-toolkit/util';
import { type GeoJSONSource, Map as MapLibre } from 'maplibre-gl';
import type { MapIcon, Overlay } from '@/services/map/port';

const ICON_PIXEL_RATIO = 2;
const LONGEST_HOLD_MS = 200;

/**
 * MapLibre draws the old pins once more while it tiles the new ones. Without a graphics card that frame holds
 * the new ones up, so this map skips it.
 */
export class ThriftyMap extends MapLibre {
  private holds = 0;

  override triggerRepaint() {
    if (!this.holds || this.isMoving()) super.triggerRepaint();
  }

  async showOverlays(overlays: Overlay[]) {
    const wasLoaded = this.loaded();
    this.holds++;
    const tiled = attemptAsync(() =>
      withTimeout(() => Promise.all(overlays.map((overlay) => this.tile(overlay))), LONGEST_HOLD_MS),
    );
    // The page's own frame always goes first. A map that is still loading needs its next ones to get on.
    await Promise.all([new Promise(requestAnimationFrame), wasLoaded && tiled]);
    this.holds--;
    this.triggerRepaint();
  }

  private async tile({ id, features, icons }: Overlay) {
    for (const icon of icons) this.addIcon(icon);
    await this.getSource<GeoJSONSource>(id)?.setData(features, true);
    while (this.getSource(id) && !this.isSourceLoaded(id)) await this.once('sourcedata');
  }

  addIcon({ name, size, paths }: MapIcon) {
    if (this.hasImage(name)) return;
    const pixels = size * ICON_PIXEL_RATIO;
    const pen = new OffscreenCanvas(pixels, pixels).getContext('2d', { willReadFrequently: true });
    if (!pen) return;
    pen.scale(ICON_PIXEL_RATIO, ICON_PIXEL_RATIO);
    for (const { d, fill, opacity = 1 } of paths) {
      pen.fillStyle = fill;
      pen.globalAlpha = opacity;
      pen.fill(new Path2D(d));
    }
    this.addImage(name, pen.getImageData(0, 0, pixels, pixels), { pixelRatio: ICON_PIXEL_RATIO });
  }
}
