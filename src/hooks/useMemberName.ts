import { findById } from '@jurat/domain/model/rowSet';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirmContext } from '../context/SessionContext';

/** Returns a function that names a member, or says "former member" once they are deleted. */
export function useMemberName(): (memberId: string) => string {
  const { t } = useTranslation();
  const { members } = useFirmContext();
  return useCallback(
    memberId => findById(members, memberId)?.displayName || t('formerMember'),
    [members, t],
  );
}
