import type { Queue, Waiting } from '@mohur/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentBranch } from '../../hooks/membership';
import { markPathsStale } from '../../hooks/requests';
import { useWaiting } from '../../hooks/waiting';
import { haptics } from '../../lib/announcements';
import { useDevice } from '../../lib/device';
import { openTab } from '../../lib/navigation';
import { showToast } from '../../stores/toast';

const arrivalLists = { orders: '/orders?status=new', reservations: '/reservations' } as const;

function QueueWatch({ area, queue: { latestArrivalAt, revision } }: { area: keyof Waiting; queue: Queue }) {
  const { t } = useTranslation();
  const { playChime } = useDevice();
  const seen = useRef({ arrivalAt: latestArrivalAt ?? '', revision });

  const alert = useEffectEvent(() => {
    void playChime();
    haptics.attention();
    const action = { label: t('navigation.view'), onPress: () => openTab(arrivalLists[area]) };
    showToast({ kind: 'news', text: t(`navigation.arrivals.${area}`), action });
  });

  useEffect(() => {
    if (!latestArrivalAt || latestArrivalAt <= seen.current.arrivalAt) return;
    seen.current.arrivalAt = latestArrivalAt;
    alert();
  }, [latestArrivalAt]);

  useEffect(() => {
    if (revision === seen.current.revision) return;
    seen.current.revision = revision;
    markPathsStale([`/${area}`, '/home']);
  }, [area, revision]);

  return null;
}

/** Announces new orders and reservation requests on every screen, and keeps their lists current. */
export function ArrivalAlerts() {
  const branchId = useCurrentBranch()?.id;
  const waiting = useWaiting({ polls: true });
  if (!waiting) return null;

  return (['orders', 'reservations'] as const).map((area) => (
    <QueueWatch key={`${area} ${branchId}`} area={area} queue={waiting[area]} />
  ));
}
