import type {
  ExplainedShortage,
  ShortageCause,
} from '@dueback/domain/api/planning';

const TEXT_BY_CAUSE: Record<Exclude<ShortageCause, 'overdue'>, string> = {
  out_of_service: 'Out of service',
  buffer: 'Just returned, not ready yet',
  oversold_online: 'Oversold online',
  stock_reduced: 'Stock moved or reduced',
};

export function describeShortageCauses({
  causes,
  overdueOrders,
}: ExplainedShortage): string[] {
  const overdueNumbers = overdueOrders
    .map(({number}) => `#${number}`)
    .join(', ');
  return causes.map(cause =>
    cause === 'overdue' ? `${overdueNumbers} overdue` : TEXT_BY_CAUSE[cause],
  );
}
