import { useFormatters } from '../../hooks/useFormatters';
import { SectionLabel } from '../common';

export function DayHeading({ timestamp }: { timestamp: string }) {
  const { formatDayHeading } = useFormatters();
  return <SectionLabel label={formatDayHeading(timestamp)} />;
}
