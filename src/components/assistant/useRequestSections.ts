import type { PreparedRequest } from '@jurat/domain/assistant/prepareAssistantRequest';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../common';

/** Returns a request as labelled groups of lines, led by the values that it withholds. */
export function useRequestSections({ request, placeholderValues }: PreparedRequest) {
  const { t } = useTranslation(['assistant', 'reports', 'common']);
  const requestJson = JSON.stringify(request);
  const formatPhotoName = (number?: number) => number && t('reports:photoTitle', { number });

  const sections = [
    {
      label: t('request.withheld'),
      lines: Object.entries(placeholderValues)
        .filter(([placeholder]) => requestJson.includes(placeholder))
        .map(([placeholder, value]) => `${value} → ${placeholder}`),
    },
    { label: t('request.selection'), lines: request.selection?.split('\n') ?? [] },
    {
      label: t('request.case'),
      lines: [
        joinDetails([t(`common:caseType.${request.caseType}`), request.client, request.address]),
      ],
    },
    {
      label: t('request.notes'),
      lines: request.notes.map(({ text, recordedAt }) =>
        joinDetails([recordedAt?.date, recordedAt?.time, text]),
      ),
    },
    {
      label: t('request.captions'),
      lines: request.captions.map(({ photoNumber, areaLabel, text }) =>
        joinDetails([formatPhotoName(photoNumber), areaLabel, text]),
      ),
    },
    {
      label: t('request.parties'),
      lines: request.parties.map(({ placeholder, role, addressPlaceholder }) =>
        joinDetails([placeholder, t(`common:partyRole.${role}`), addressPlaceholder]),
      ),
    },
    {
      label: t('request.visits'),
      lines: request.visits.map(visit =>
        joinDetails([
          visit.arrivedAt.date,
          visit.arrivedAt.time,
          visit.leftAt?.time,
          visit.addressPlaceholder,
          ...visit.presentParties,
          visit.outcome && t(`common:serviceOutcome.${visit.outcome}`),
          visit.recipient,
          visit.recipientCapacity,
        ]),
      ),
    },
    {
      label: joinDetails([t('request.inventoryItems'), request.inventoryTotal]),
      lines: request.inventoryItems.map(item =>
        joinDetails([
          `${item.quantity} × ${item.description}`,
          item.serialNumber,
          item.unitValue,
          formatPhotoName(item.photoNumber),
        ]),
      ),
    },
    { label: t('request.body'), lines: request.body.split('\n') },
  ];
  return sections
    .map(({ label, lines }) => ({ label, lines: lines.filter(line => line.trim() !== '') }))
    .filter(({ lines }) => lines.length > 0);
}
