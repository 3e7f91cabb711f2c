import { useAccountSelector } from '../../hooks/account/useAccount';
import { selectTasks } from '../../store/tasks.selectors';

export function useOpenTaskCount(): number {
  return useAccountSelector(
    (state) => selectTasks(state).filter(({ status }) => status === 'open').length,
  );
}
