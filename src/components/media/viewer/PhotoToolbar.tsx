import type { Photo } from '@jurat/domain/model/media';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../constants/appearance';
import { MAX_HEADER_FONT_SCALE, type Tone } from '../../../constants/theme';
import { useMediaUri } from '../../../hooks/useMediaUri';
import { AppText, BottomBar, Icon, IconButton, Touchable } from '../../common';
import { useShareMedia } from '../useMediaActions';

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

function ToolbarButton({ icon, label, tone, disabled, onPress }: ToolbarButtonProps) {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.tool}>
      <Icon name={icon} tone={tone} />
      <AppText
        variant="chip"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface PhotoToolbarProps {
  photo: Photo;
  /** The name of the shared file, without its extension. */
  shareTitle: string;
  onShowDetails: () => void;
  /** Omitted when the case is read-only, or a final report includes the photo. */
  onDelete?: () => void;
  /** Omitted on the first photo. */
  onPrevious?: () => void;
  /** Omitted on the last photo. */
  onNext?: () => void;
}

export function PhotoToolbar({
  photo,
  shareTitle,
  onShowDetails,
  onDelete,
  onPrevious,
  onNext,
}: PhotoToolbarProps) {
  const { t } = useTranslation(['media', 'common']);
  const { status } = useMediaUri(photo, 'full');
  const sharePhoto = useShareMedia(photo, shareTitle);

  return (
    <BottomBar>
      <View style={styles.toolbar}>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t('viewer.previous')}
          disabled={!onPrevious}
          onPress={onPrevious}
        />
        <ToolbarButton
          icon="share-variant-outline"
          label={t('common:actions.share')}
          disabled={status !== 'ready' || sharePhoto.isPending}
          onPress={sharePhoto.mutate}
        />
        <ToolbarButton
          icon="information-outline"
          label={t('viewer.details')}
          onPress={onShowDetails}
        />
        {onDelete && (
          <ToolbarButton
            icon="trash-can-outline"
            tone="red"
            label={t('common:actions.delete')}
            onPress={onDelete}
          />
        )}
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('viewer.next')}
          disabled={!onNext}
          onPress={onNext}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  tool: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
