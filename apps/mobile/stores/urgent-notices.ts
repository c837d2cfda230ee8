import type { AppNotification } from '@sesafar/contract';
import { create } from 'zustand';

interface UrgentNotices {
  /** Newest first. */
  waiting: AppNotification[];
  /** The socket and a push channel may both bring the same one. */
  raisedIds: string[];
}

export const useUrgentNotices = create<UrgentNotices>(() => ({ waiting: [], raisedIds: [] }));

/** Newer news of the same thing takes the place of the older. */
export function raiseNotice(notice: AppNotification): void {
  useUrgentNotices.setState(({ waiting, raisedIds }) =>
    raisedIds.includes(notice.id)
      ? {}
      : {
          waiting: [notice, ...waiting.filter(({ target }) => target !== notice.target)],
          raisedIds: [...raisedIds, notice.id],
        },
  );
}

export function lowerNotices(goes: (notice: AppNotification) => boolean): void {
  const { waiting } = useUrgentNotices.getState();
  if (waiting.some(goes)) useUrgentNotices.setState({ waiting: waiting.filter((notice) => !goes(notice)) });
}
