import {useConfirm} from '../../context/ConfirmContext';
import {useFormatters} from '../../hooks/useFormatters';

/** Returns a function that asks whether a rental may start at a past instant. */
export function useConfirmPastStart(): (startAt: string) => Promise<boolean> {
  const confirm = useConfirm();
  const {formatDateTime} = useFormatters();
  return startAt =>
    confirm({
      title: 'Start in the past?',
      message: `${formatDateTime(startAt)} has already passed. The rental will be charged from that time.`,
      confirmLabel: 'Use this start',
    });
}
