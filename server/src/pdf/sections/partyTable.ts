import { joinLines } from '@jurat/domain/reports/reportFormats';
import type { Block } from '../layout/pagination';
import { buildTitledTable } from '../layout/tables';
import { NO_VALUE } from './formats';
import type { RenderContext } from './renderContext';

export function buildPartyTable({ pdf, snapshot, labels }: RenderContext): Promise<Block[]> {
  return buildTitledTable(pdf, {
    title: labels.parties,
    columns: [
      { title: labels.name, share: 0.29 },
      { title: labels.role, share: 0.15 },
      { title: labels.address, share: 0.36 },
      { title: labels.phone, share: 0.2 },
    ],
    rows: snapshot.caseParties.map(party => [
      { strong: party.name },
      { text: labels.roles[party.role] },
      { text: joinLines(party.address) || NO_VALUE },
      { text: party.phone || NO_VALUE },
    ]),
  });
}
