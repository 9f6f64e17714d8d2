import { useNavigation } from '@react-navigation/native';
import type { ReportMediaItem } from '../../../services/reports/reportMedia';
import { ListRow } from '../../common';
import { useMediaRowProps } from '../../media/useMediaRowProps';

export function ReportMediaRow({ media }: { media: ReportMediaItem }) {
  const navigation = useNavigation();
  const getRowProps = useMediaRowProps();
  const openPhoto = () =>
    navigation.navigate('PhotoViewer', { caseId: media.caseId, photoId: media.id });
  return (
    <ListRow {...getRowProps(media)} onPress={'photoNumber' in media ? openPhoto : undefined} />
  );
}
