import { createElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type {
  CameraCapabilities,
  CameraView,
  CameraViewProps,
  FlashMode,
} from '../../src/platform/capture';
import { createJpeg } from '../helpers/sampleFiles';
import type { TestFileSystem } from './testFileSystem';

interface TestCamera {
  /** Set it before the view mounts. `null` simulates a phone without a camera. */
  capabilities: CameraCapabilities | null;
  captures: { flashMode: FlashMode; zoom: number }[];
  focusPoints: { x: number; y: number }[];
}

export function createTestCamera(): TestCamera {
  return {
    capabilities: { hasFlash: true, minZoom: 0.5, maxZoom: 8 },
    captures: [],
    focusPoints: [],
  };
}

/** Returns a view, with the test id `camera-view`, that captures small generated JPEGs. */
export function createTestCameraView(camera: TestCamera, files: TestFileSystem): CameraView {
  return function TestCameraView({ ref, isActive, zoom, onReady, onError }: CameraViewProps) {
    useImperativeHandle(ref, () => ({
      async capturePhoto({ flashMode }) {
        camera.captures.push({ flashMode, zoom });
        return files.writeTemporaryFile(await createJpeg(), '.jpg');
      },
      async focusAt(point) {
        camera.focusPoints.push(point);
      },
    }));

    const reportCapabilities = useEffectEvent(() => {
      if (camera.capabilities) {
        onReady(camera.capabilities);
      } else {
        onError(new Error('The device has no camera'));
      }
    });
    useEffect(() => reportCapabilities(), []);

    return createElement('View', { testID: 'camera-view', isActive, zoom });
  };
}
