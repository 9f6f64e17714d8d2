import { useTranslation } from 'react-i18next';
import { Banner } from '../common';
import { useReportLabels } from '../reports/useReportLabels';

interface FactWarningProps {
  kind: 'unsupported' | 'dropped';
  /** Occurrences of one fact share a `key`. */
  facts: { key: string; text: string }[];
}

export function FactWarning({ kind, facts }: FactWarningProps) {
  const { t } = useTranslation(['assistant', 'reports']);
  const { formatItems } = useReportLabels();
  const textsByKey = new Map(facts.map(({ key, text }) => [key, t('reports:quoted', { text })]));
  const count = textsByKey.size;
  if (count === 0) {
    return null;
  }
  return (
    <Banner
      colorVariant="amber"
      icon={kind === 'dropped' ? 'text-box-remove-outline' : undefined}
      title={t(`suggestion.${kind}Title`, { count })}
      message={t(`suggestion.${kind}`, { count, facts: formatItems([...textsByKey.values()]) })}
    />
  );
}
