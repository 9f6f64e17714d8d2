import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Unsubscribe } from './subscription';

export type FlashMode = 'auto' | 'on' | 'off';

export interface CameraCapabilities {
  hasFlash: boolean;
  /** Zoom factors as users see them: 1 is the main lens. */
  minZoom: number;
  maxZoom: number;
}

export interface CameraHandle {
  /** Returns the path of a temporary JPEG. */
  capturePhoto(options: { flashMode: FlashMode }): Promise<string>;
  /** `point` is in the camera view's own coordinates. */
  focusAt(point: { x: number; y: number }): Promise<void>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  zoom: number;
  onReady: (capabilities: CameraCapabilities) => void;
  /** Also called when the phone has no camera. */
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

export type CameraView = ComponentType<CameraViewProps>;

/** A temporary copy that the app owns. Pickers do not always report a name or a type. */
export interface PickedFile {
  path: string;
  fileName: string | null;
  mimeType: string | null;
}

export interface Pickers {
  /** Resolves `[]` when the user cancels. */
  pickPhotos(): Promise<PickedFile[]>;
  /** Offers PDFs and images. Resolves `null` when the user cancels. */
  pickDocument(): Promise<PickedFile | null>;
}

export interface ImageResizer {
  /**
   * Writes an upright JPEG without metadata to a temporary file and returns its path.
   * It never enlarges. `quality` is from 0 to 100.
   */
  resizeToJpeg(
    sourcePath: string,
    options: { maxDimension: number; quality: number },
  ): Promise<string>;
}

export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number;
  /** When the phone measured the coordinates, in milliseconds since the Unix epoch. */
  timestamp: number;
}

export interface LocationProvider {
  /** Never prompts. Resolves `null` on a timeout, or when location is denied or switched off. */
  getLocationFix(options: { timeoutMs: number }): Promise<LocationFix | null>;
  /** Never prompts. Reports fresh fixes, also while the phone is stationary. */
  watchLocation(listener: (fix: LocationFix) => void): Unsubscribe;
}
