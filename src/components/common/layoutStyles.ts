import { StyleSheet } from 'react-native';
import { SIZES } from '../../constants/theme';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** Centres content at a readable width on a tablet. */
  readableWidth: { width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
});
