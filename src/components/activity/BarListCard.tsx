import type { ActivityScope } from '../../types/activity';
import { BarList, type BarListProps } from './BarList';
import { ChartCard, type ChartCardProps } from './ChartCard';

type BarListCardProps<Scope extends ActivityScope> = BarListProps<Scope> &
  Pick<ChartCardProps, 'title' | 'headerRight' | 'emptyMessage'>;

export function BarListCard<Scope extends ActivityScope>({
  counts,
  getLabel,
  getTone,
  onSelect,
  ...cardProps
}: BarListCardProps<Scope>) {
  return (
    <ChartCard counts={counts} {...cardProps}>
      <BarList counts={counts} getLabel={getLabel} getTone={getTone} onSelect={onSelect} />
    </ChartCard>
  );
}
