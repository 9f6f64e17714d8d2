import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Asks before the screen is left, by any means, while `hasChanges` is set. Pass `dialogProps` to a
 * `DiscardDialog`, and call `disableGuard` before navigating away after a save.
 */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDisabled = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isDisabled.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    disableGuard() {
      isDisabled.current = true;
    },
    dialogProps: {
      visible: blockedAction !== null,
      onCancel: () => setBlockedAction(null),
      onConfirm() {
        setBlockedAction(null);
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      },
    },
  };
}

/** Like `useDiscardGuard`, for a form in a sheet. Pass `requestClose` as the sheet's `onClose`. */
export function useSheetDiscardGuard(hasChanges: boolean, onClose: () => void) {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return {
    requestClose: hasChanges ? () => setIsDialogVisible(true) : onClose,
    dialogProps: {
      visible: isDialogVisible,
      onCancel: () => setIsDialogVisible(false),
      onConfirm() {
        setIsDialogVisible(false);
        onClose();
      },
    },
  };
}
