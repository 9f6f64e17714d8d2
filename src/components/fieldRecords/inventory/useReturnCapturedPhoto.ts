import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { CaptureQueue } from '../../../services/capture/captureQueue';

/** While `isEnabled`, closes the camera at its first saved photo and gives it to the item form. */
export function useReturnCapturedPhoto(queue: CaptureQueue, isEnabled = false): void {
  const navigation = useNavigation();
  const photo = useStore(
    queue.state,
    state => state.captures.find(capture => capture.photo)?.photo,
  );

  useEffect(() => {
    if (isEnabled && photo && navigation.isFocused()) {
      const params = { capturedPhotoId: photo.id };
      navigation.dispatch(StackActions.popTo('InventoryItemForm', params, { merge: true }));
    }
  }, [isEnabled, photo, navigation]);
}
