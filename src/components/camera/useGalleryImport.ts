import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { showToast } from '../../context/toast';
import { useAction } from '../../hooks/useAction';
import type { PickedFile } from '../../platform/capture';
import type { GalleryImportResult } from '../../services/media/mediaImporter';

interface GalleryImportState {
  files: PickedFile[];
  processedCount: number;
  abortController: AbortController;
  /** Set when the import has ended with failures. */
  result?: GalleryImportResult;
}

export type GalleryImport = ReturnType<typeof useGalleryImport>;

export function useGalleryImport(
  caseId: string,
  onImported: (result: GalleryImportResult) => void,
) {
  const { t } = useTranslation('camera');
  const navigation = useNavigation();
  const { platform, mediaImporter } = useSession();
  const [state, setState] = useState<GalleryImportState | null>(null);

  const importPhotos = useAction(async (areaLabel: string) => {
    const files = await platform.pickers.pickPhotos();
    if (files.length === 0) {
      return;
    }
    const initialState = { files, processedCount: 0, abortController: new AbortController() };
    setState(initialState);
    const result = await mediaImporter.importGalleryPhotos({
      caseId,
      areaLabel,
      files,
      signal: initialState.abortController.signal,
      onProgress: processedCount => setState({ ...initialState, processedCount }),
    });
    if (result.failures.length === 0) {
      setState(null);
      showToast({
        type: 'success',
        message: t('import.addedCount', { count: result.photos.length }),
      });
    } else if (navigation.isFocused()) {
      setState({ ...initialState, result });
    } else {
      // The screen was closed while the picker was still copying the files.
      showToast({
        type: 'error',
        message: t('import.failedCount', { count: result.failures.length }),
      });
    }
    onImported(result);
  });

  return {
    state,
    isRunning: importPhotos.isPending,
    startImport: (areaLabel = '') => importPhotos.mutate(areaLabel),
    cancelImport: () => state?.abortController.abort(),
    dismissResult: () => setState(null),
  };
}
