import { useAppSelector, useSession } from '../../hooks/useSession';
import { runtimeChanged } from '../../store/runtime.slice';
import { workingDay } from '../../utils/calendar';

export interface ShownDay {
  date: string;
  /** The working day, which is shown unless the carer has picked another. */
  home: string;
  isHome: boolean;
  pick: (date: string) => void;
}

/** A picked day holds until the working day changes, so that next morning opens on the new day. */
export function useShownDay(now: number): ShownDay {
  const { store } = useSession();
  const home = useAppSelector(({ journal, runtime }) =>
    workingDay(journal.work, runtime.today, now),
  );
  const picked = useAppSelector((state) => state.runtime.picked);
  const pick = (date: string) => void store.dispatch(runtimeChanged({ picked: { home, date } }));
  const date = picked?.home === home ? picked.date : home;
  return { date, home, isHome: date === home, pick };
}
