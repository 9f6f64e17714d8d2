import { useRef, useState } from 'react';
import { usePlatform } from '../../context/RuntimeContext';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useTransientState } from '../../hooks/useTransientState';
import type {
  CameraCapabilities,
  CameraHandle,
  CameraViewProps,
  FlashMode,
} from '../../platform/capture';

/** How long the viewfinder darkens to acknowledge a photo. */
const SHUTTER_FEEDBACK_MS = 120;
const NEXT_FLASH_MODES: Record<FlashMode, FlashMode> = { auto: 'on', on: 'off', off: 'auto' };
const NO_CAPABILITIES: CameraCapabilities = { hasFlash: false, minZoom: 1, maxZoom: 1 };

export type Camera = ReturnType<typeof useCamera>;

/** Holds the camera's settings. Pass `viewProps` to the platform's `CameraView`. */
export function useCamera() {
  const { crashReporter } = usePlatform();
  const ref = useRef<CameraHandle>(null);
  const isActive = useIsScreenActive();
  const [capabilities, setCapabilities] = useState<CameraCapabilities | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [flashMode, setFlashMode] = useState<FlashMode>('auto');
  const [zoom, setZoom] = useState(1);
  const [isShutterClosed, setIsShutterClosed] = useTransientState<true>(SHUTTER_FEEDBACK_MS);
  const { hasFlash, minZoom, maxZoom } = capabilities ?? NO_CAPABILITIES;
  const clampZoom = (factor: number) => Math.min(Math.max(factor, minZoom), maxZoom);

  const viewProps: CameraViewProps = {
    ref,
    isActive,
    zoom,
    onReady: setCapabilities,
    onError(error) {
      crashReporter.recordError(error);
      setCapabilities(null);
      setHasFailed(true);
    },
  };

  return {
    viewProps,
    isReady: capabilities !== null && isActive,
    isShutterClosed,
    hasFailed,
    hasFlash,
    flashMode,
    zoom,
    minZoom,
    maxZoom,
    restartCamera: () => setHasFailed(false),
    cycleFlashMode: () => setFlashMode(NEXT_FLASH_MODES[flashMode]),
    setZoom: (factor: number) => setZoom(clampZoom(factor)),
    multiplyZoom: (ratio: number) => setZoom(factor => clampZoom(factor * ratio)),
    focusAt: (point: { x: number; y: number }) => ref.current?.focusAt(point),
    async capturePhoto(): Promise<string> {
      if (!ref.current) {
        throw new Error('capturePhoto was called without a mounted CameraView');
      }
      setIsShutterClosed(true);
      return ref.current.capturePhoto({ flashMode: hasFlash ? flashMode : 'off' });
    },
  };
}
