import {
  moveOrderInput,
  type ListedOrder,
  type MoveOrderInput,
  type Order,
  type OrderCounts,
  type OrderFields,
  type OrderStatus,
  type UpdateOrderInput,
} from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { announceProblem, haptics } from '../lib/announcements';
import { api } from '../lib/api/client';
import { refusalOf } from '../lib/api/failures';
import { outlastDoubleTap } from './double-tap';
import { keepRecord, useAction, useList, usePostOnce, useRecord } from './requests';

const orderPath = ({ id }: { id: string }) => `/orders/${id}`;
const keepOrder = (order: Order) => keepRecord(orderPath(order), order);

export const useOrders = (branchId: string, status: OrderStatus) =>
  useList<ListedOrder>('/orders', { params: { branchId, status } });

export const useOrderCounts = (branchId: string) =>
  useRecord<OrderCounts>('/orders/counts', { params: { branchId } });

export const useOrder = (id: string) => useRecord<Order>(orderPath({ id }));

export function useSaveOrder(branchId: string, order?: Order) {
  const postOnce = usePostOnce();
  const send = (fields: OrderFields & UpdateOrderInput) =>
    order ? api.patch<Order>(orderPath(order), fields) : postOnce<Order>('/orders', { ...fields, branchId });
  return useAction((fields: OrderFields & UpdateOrderInput) => send(fields).then(keepOrder), {
    spares: orderPath,
  });
}

/** `onMoved` runs even when the order's row has left the screen meanwhile. */
export function useMoveOrder(order: ListedOrder, onMoved?: (moved: Order) => void) {
  const { t } = useTranslation();

  function tellPresentStatus(error: unknown): never {
    const status = moveOrderInput.safeParse(refusalOf(error)?.details).data?.status;
    if (status) announceProblem(t(`orders.already.${status}`, { number: order.number }));
    throw error;
  }

  async function move(input: MoveOrderInput) {
    const request = api.post<Order>(`${orderPath(order)}/status`, input).catch(tellPresentStatus);
    // After a quicker answer, a double tap's second half would land on the next step or the next order.
    const [moved] = await Promise.all([request, outlastDoubleTap()]);
    haptics.success();
    onMoved?.(moved);
    return keepOrder(moved);
  }
  return useAction(move, { spares: orderPath, handles: ['order_moved'] });
}
