import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type CSSProperties,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { CameraCapabilities, CameraViewProps } from '../../../src/platform/capture';
import { createCanvasContext, saveCanvasAsJpeg } from './canvas';

const SCENE_URLS = Object.values(
  import.meta.glob<string>('../../demo/photos/*.jpg', { eager: true, import: 'default' }),
);
const CAPABILITIES: CameraCapabilities = { hasFlash: true, minZoom: 1, maxZoom: 8 };
const JPEG_QUALITY = 92;

async function captureScene(scene: HTMLImageElement, zoom: number): Promise<string> {
  await scene.decode();
  const { naturalWidth: width, naturalHeight: height } = scene;
  const context = createCanvasContext(width, height);
  const offsetRatio = (1 - zoom) / 2;
  context.drawImage(scene, width * offsetRatio, height * offsetRatio, width * zoom, height * zoom);

  // Simulates sensor noise, so that two photos of one scene have different hashes.
  context.putImageData(new ImageData(crypto.getRandomValues(new Uint8ClampedArray(64)), 4), 0, 0);
  return saveCanvasAsJpeg(context.canvas, JPEG_QUALITY);
}

/** Shows one of the demo photos, and moves to the next after each capture. */
export function CameraView({ ref, isActive, zoom, onReady, onError, style }: CameraViewProps) {
  const sceneRef = useRef<HTMLImageElement>(null);
  const [sceneIndex, setSceneIndex] = useState(0);
  const reportReady = useEffectEvent(() => onReady(CAPABILITIES));

  useEffect(() => {
    if (isActive) {
      reportReady();
    }
  }, [isActive]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!isActive || !sceneRef.current) {
        throw new Error('capturePhoto requires a mounted camera with isActive=true');
      }
      const path = await captureScene(sceneRef.current, zoom);
      setSceneIndex(index => (index + 1) % SCENE_URLS.length);
      return path;
    },
    focusAt: async () => {},
  }));

  return (
    <View style={[styles.viewfinder, style]}>
      <img
        ref={sceneRef}
        alt=""
        src={SCENE_URLS[sceneIndex]}
        onError={() => onError(new Error(`Cannot load camera scene ${SCENE_URLS[sceneIndex]}`))}
        style={{ ...sceneStyle, scale: zoom }}
      />
    </View>
  );
}

const sceneStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  pointerEvents: 'none',
};

const styles = StyleSheet.create({
  viewfinder: { overflow: 'hidden' },
});
