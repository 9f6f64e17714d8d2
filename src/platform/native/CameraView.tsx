import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform } from 'react-native';
import {
  Camera,
  useCameraDevices,
  usePhotoOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../capture';

/** Phones report digital zoom factors above 100, which show no more detail. */
const MAX_ZOOM = 10;

/** Android rejects a zoom or focus request when a newer one supersedes it. */
function ignoreRejection(): void {}

export function CameraView({ ref, isActive, zoom, onReady, onError, style }: CameraViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [isStarted, setIsStarted] = useState(false);
  // iOS defaults to HEIC.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  // An iPhone's default back camera lacks the ultra-wide lens. Its dual-wide camera has it, but
  // counts zoom from that lens, so the main lens starts at the first switch factor.
  const devices = useCameraDevices();
  const dualWideDevice =
    Platform.OS === 'ios' ? devices.find(device => device.type === 'dual-wide') : undefined;
  const initialZoom = dualWideDevice?.zoomLensSwitchFactors[0];
  const mainLensZoom = initialZoom ?? 1;

  // Not through the `zoom` prop, which passes every superseded request to `onError`.
  useEffect(() => {
    if (isStarted) {
      cameraRef.current?.controller?.setZoom(zoom * mainLensZoom).catch(ignoreRejection);
    }
  }, [isStarted, zoom, mainLensZoom]);

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto({ flashMode }) {
        const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
        return filePath;
      },
      async focusAt(point) {
        await cameraRef.current?.focusTo(point).catch(ignoreRejection);
      },
    }),
    [photoOutput],
  );

  function handleStarted() {
    const controller = cameraRef.current?.controller;
    if (controller) {
      setIsStarted(true);
      onReady({
        hasFlash: controller.device.hasFlash,
        minZoom: controller.minZoom / mainLensZoom,
        maxZoom: Math.min(controller.maxZoom / mainLensZoom, MAX_ZOOM),
      });
    }
  }

  return (
    <Camera
      ref={cameraRef}
      device={dualWideDevice ?? 'back'}
      outputs={[photoOutput]}
      isActive={isActive}
      zoom={initialZoom}
      onStarted={handleStarted}
      onStopped={() => setIsStarted(false)}
      onError={onError}
      style={style}
    />
  );
}
