import { useTranslation } from 'react-i18next';
import { useFirmContext } from '../../context/SessionContext';
import { Avatar, Card, ListRow } from '../common';

export function ProfileCard({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation();
  const { actor, firm } = useFirmContext();
  return (
    <Card padded={false}>
      <ListRow
        leading={<Avatar name={actor.displayName} size="large" />}
        title={actor.displayName}
        subtitle={`${t(`role.${actor.role}`)} · ${firm.name}`}
        onPress={onPress}
      />
    </Card>
  );
}
