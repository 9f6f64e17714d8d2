import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import type { TeamMember } from '../../hooks/useTeamMembers';
import { ListGroup, SectionLabel } from '../common';
import { MemberRow } from './MemberRow';

const SECTION_NAMES = ['deletionRequests', 'members', 'withoutAccess'] as const;

function getSectionName(member: TeamMember): (typeof SECTION_NAMES)[number] {
  if (member.status?.deletionDeadlineAt) {
    return 'deletionRequests';
  }
  return member.active ? 'members' : 'withoutAccess';
}

interface MemberSectionsProps {
  members: TeamMember[];
  onSelect: (memberId: string) => void;
}

/** A deleted member stays listed for as long as they have open cases to reassign. */
export function MemberSections({ members, onSelect }: MemberSectionsProps) {
  const { t } = useTranslation('team');
  const listedMembers = members.filter(
    member => !member.deletedAt || member.workload.openCount > 0,
  );
  const sections = SECTION_NAMES.map(name => ({
    name,
    rows: listedMembers.filter(member => getSectionName(member) === name),
  })).filter(({ rows }) => rows.length > 0);

  return sections.map(({ name, rows }) => (
    <Fragment key={name}>
      <SectionLabel label={t(`sections.${name}`)} count={rows.length} />
      <ListGroup>
        {rows.map(member => (
          <MemberRow key={member.id} member={member} onPress={() => onSelect(member.id)} />
        ))}
      </ListGroup>
    </Fragment>
  ));
}
