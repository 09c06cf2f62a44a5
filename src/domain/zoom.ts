const MAX_SCALE = 5;

interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the content's centre from the viewport's. */
interface Zoom {
  scale: number;
  x: number;
  y: number;
}

/** Sets the scale, while the content under `focalPoint` of the viewport stays where it is. */
export function scaleAroundPoint(
  zoom: Zoom,
  requestedScale: number,
  focalPoint: { x: number; y: number },
  viewport: Size,
): Zoom {
  'worklet';
  const scale = Math.min(Math.max(requestedScale, 1), MAX_SCALE);
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return {
    scale,
    x: focalX - ((focalX - zoom.x) * scale) / zoom.scale,
    y: focalY - ((focalY - zoom.y) * scale) / zoom.scale,
  };
}

/** Limits the offset to the content's overflow. At scale 1 the content just fits the viewport. */
export function clampOffset({ scale, x, y }: Zoom, aspectRatio: number, viewport: Size): Zoom {
  'worklet';
  const width = Math.min(viewport.width, viewport.height * aspectRatio) * scale;
  const maxX = Math.max(width - viewport.width, 0) / 2;
  const maxY = Math.max(width / aspectRatio - viewport.height, 0) / 2;
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}
