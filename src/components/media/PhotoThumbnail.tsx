import type { Photo } from '@jurat/domain/model/media';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { MAX_HEADER_FONT_SCALE, RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useMediaUri, type MediaUriStatus } from '../../hooks/useMediaUri';
import type { MediaFile } from '../../services/media/mediaFile';
import { AppText, Icon } from '../common';

export const PLACEHOLDER_ICONS: Record<MediaUriStatus, IconName> = {
  ready: 'image-outline',
  loading: 'image-outline',
  offline: 'cloud-off-outline',
  awaiting_upload: 'cloud-clock-outline',
  failed: 'image-broken-variant',
};

interface PhotoThumbnailProps {
  photo: MediaFile & Pick<Photo, 'photoNumber'>;
  /** The side of a square thumbnail. Without it, `style` sets the dimensions. */
  size?: number;
  showNumber?: boolean;
  /** Drawn in the top right corner. */
  badgeIcon?: IconName;
  /** Displayed under the icon while there is no picture. */
  placeholderText?: string;
  style?: StyleProp<ViewStyle>;
}

function Badge({ style, children }: { style: ViewStyle; children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.imageOverlay }, style]}>{children}</View>
  );
}

/** Hidden from screen readers: the row or button around it names the photo. */
export function PhotoThumbnail({
  photo,
  size,
  showNumber,
  badgeIcon,
  placeholderText,
  style,
}: PhotoThumbnailProps) {
  const { variants } = useTheme();
  const { uri, status } = useMediaUri(photo, 'thumbnail');
  const frameStyle = { width: size, height: size, backgroundColor: variants.grey.background };

  return (
    <View aria-hidden aria-busy={status === 'loading'} style={[styles.frame, frameStyle, style]}>
      {uri ? (
        // The key keeps a recycled list cell from showing its previous photo under a new number.
        <Image key={photo.id} source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={PLACEHOLDER_ICONS[status]} tone="muted" />
      )}
      {!uri && placeholderText ? (
        <AppText
          variant="chip"
          tone="muted"
          align="center"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {placeholderText}
        </AppText>
      ) : null}
      {showNumber && (
        <Badge style={styles.numberBadge}>
          <AppText
            variant="chip"
            tone="onImageOverlay"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {photo.photoNumber}
          </AppText>
        </Badge>
      )}
      {badgeIcon && (
        <Badge style={styles.iconBadge}>
          <Icon name={badgeIcon} size={14} tone="onImageOverlay" />
        </Badge>
      )}
    </View>
  );
}

const BADGE_INSET = 5;

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  badge: {
    position: 'absolute',
    top: BADGE_INSET,
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  numberBadge: { left: BADGE_INSET, paddingHorizontal: 6 },
  iconBadge: { right: BADGE_INSET },
});
