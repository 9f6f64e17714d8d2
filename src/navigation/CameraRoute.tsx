import { useToastClearance } from '../components/common/useToastClearance';
import { CameraScreen } from '../screens/CameraScreen';
import type { MainScreenProps } from '../types/navigation';

/** The area pills, the caption field and the shutter, which are not in a `BottomBar`. */
const CAMERA_CONTROLS_HEIGHT = 212;

export function CameraRoute(props: MainScreenProps<'Camera'>) {
  useToastClearance(CAMERA_CONTROLS_HEIGHT);
  return <CameraScreen {...props} />;
}
