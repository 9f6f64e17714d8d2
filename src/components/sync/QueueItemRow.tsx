import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { QueueItem } from '../../services/syncQueue/queueItems';
import { AppText, Card, ListRow } from '../common';
import { QueueItemIcon } from './QueueItemIcon';
import { useQueueItemText } from './useQueueItemText';

/** More than one line holds, so that a whole report is not laid out or read aloud. */
const EXCERPT_LENGTH = 120;

export function QueueItemRow({ item, onPress }: { item: QueueItem; onPress: () => void }) {
  const { getTitle, getCaseLabel, getTimeAndSize, getReason } = useQueueItemText();
  const reason = getReason(item);
  const excerpt = item.type === 'case.create' ? '' : item.text.slice(0, EXCERPT_LENGTH);

  return (
    <Card padded={false}>
      <ListRow title={getTitle(item)} leading={<QueueItemIcon item={item} />} onPress={onPress}>
        {excerpt ? (
          <AppText variant="secondary" numberOfLines={1}>
            {excerpt.replace(/^# /gm, '').replace(/\s+/g, ' ')}
          </AppText>
        ) : null}
        <AppText variant="secondary" tone="muted" numberOfLines={2}>
          {getCaseLabel(item)}
        </AppText>
        {reason ? (
          <AppText
            variant="secondary"
            tone={item.state === 'failed' ? 'red' : 'amber'}
            style={styles.reason}
          >
            {reason}
          </AppText>
        ) : (
          <AppText variant="secondary" tone="muted">
            {getTimeAndSize(item)}
          </AppText>
        )}
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  reason: { marginTop: SPACING.xs },
});
