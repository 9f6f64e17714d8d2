import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { ReportMediaItem } from '../../services/reports/reportMedia';
import { IconTile, joinDetails } from '../common';
import { PhotoThumbnail } from './PhotoThumbnail';

const THUMBNAIL_SIZE = 52;

/** Returns a function that presents a photo or a document in a `ListRow` or a `CheckRow`. */
export function useMediaRowProps() {
  const { t } = useTranslation('reports');
  const { formatFileSize } = useFormatters();
  return (media: ReportMediaItem) =>
    'photoNumber' in media
      ? {
          title: t('photoTitle', { number: media.photoNumber }),
          subtitle: joinDetails([media.areaLabel, media.caption]),
          leading: <PhotoThumbnail photo={media} size={THUMBNAIL_SIZE} />,
        }
      : {
          title: media.label,
          subtitle: formatFileSize(media.sizeBytes),
          leading: <IconTile icon="file-document-outline" colorVariant="blue" />,
        };
}
