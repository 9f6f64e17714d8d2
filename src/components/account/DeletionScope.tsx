import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SectionLabel } from '../common';

/** Lists what deleting an account erases and what the firm keeps. */
export function DeletionScope() {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  return (
    <>
      <SectionLabel label={t('erased.title')} />
      <ListGroup>
        <ListRow
          icon="card-account-details-outline"
          colorVariant="red"
          title={t('erased.identity')}
          subtitle={t('erased.identityDetail')}
        />
        <ListRow
          icon="cellphone-remove"
          colorVariant="red"
          title={t('erased.access')}
          subtitle={t('erased.accessDetail')}
        />
      </ListGroup>
      <SectionLabel label={t('kept.title')} />
      <ListGroup>
        <ListRow
          icon="briefcase-outline"
          colorVariant="grey"
          title={t('kept.records')}
          subtitle={t('kept.recordsDetail')}
        />
        <ListRow
          icon="file-certificate-outline"
          colorVariant="grey"
          title={t('kept.reports')}
          subtitle={t('kept.reportsDetail')}
        />
      </ListGroup>
    </>
  );
}
