import type { Order, OrderFile } from '@sesafar/contract';
import { useEffect } from 'react';
import { type PrivateFile, storedName, useKeptFiles, usePrivateFolder } from '@/hooks/account/use-private-files';
import { type ApiQuery, useApiQuery } from '@/hooks/use-api';
import { useOrders } from '@/hooks/use-order-list';
import { useIsBooker } from '@/hooks/use-session';
import { useToday } from '@/hooks/use-trips';
import { i18n } from '@/lib/i18n';
import { needsPapersOffline } from '@/lib/order/kept-vouchers';

const PDF = 'application/pdf';
const prefixOf = ({ id }: Order): string => `order-${id}-`;

export function attachedFile(order: Order, { key, title, mediaType }: OrderFile): PrivateFile {
  const temporary = order.relation !== 'pilgrim' && !order.travels;
  return {
    id: prefixOf(order) + key,
    title,
    mediaType,
    temporary,
    download: (api) => api.getOrderFile({ id: order.id, key }),
  };
}

/** It has no id, because a refund changes it. */
export function receiptPdf(paymentId: string, name: string): Omit<PrivateFile, 'id'> {
  return {
    title: `${i18n.t('receipt', { ns: 'voucher' })} ${name}`,
    mediaType: PDF,
    download: (api) => api.getPaymentReceiptPdf({ id: paymentId }),
  };
}

export function useVoucherPdf(order: Order): PrivateFile {
  const edition = useVoucher(order).data?.edition ?? '';
  return {
    id: `${prefixOf(order)}voucher-${edition}`,
    title: `${i18n.t('title', { ns: 'voucher' })} ${order.code}`,
    mediaType: PDF,
    download: (api) => api.getVoucherPdf({ id: order.id }),
  };
}

export function useVoucher({ id }: Order): ApiQuery<'getVoucher'> {
  return useApiQuery('getVoucher', { id }, { staleTime: 0 });
}

export function useOrdersWithKeptPapers(): Order[] {
  const [books, today] = [useIsBooker(), useToday()];
  return [useOrders('active', books), useOrders('completed', books)]
    .flatMap(({ data }) => data?.items ?? [])
    .filter(
      (order, index, all) => needsPapersOffline(order, today) && all.findIndex(({ id }) => id === order.id) === index,
    );
}

/** Keeps a voucher and its files on the device, and deletes those that the partner has taken back. */
export function useKeptVoucher(order: Order): ReturnType<typeof useKeptFiles> {
  const folder = usePrivateFolder();
  const voucher = useVoucher(order).data;
  const pdf = useVoucherPdf(order);
  const files = voucher ? [pdf, ...voucher.files.map((file) => attachedFile(order, file))] : [];
  const keeping = useKeptFiles(files);

  const prefix = prefixOf(order);
  const kept = keeping === 'saved' && files.map(storedName).join(' ');
  useEffect(() => {
    if (!kept) return;
    const isOutdated = (name: string): boolean => name.startsWith(prefix) && !kept.includes(name);
    void folder.list().then((names) => Promise.all(names.filter(isOutdated).map(folder.remove)));
  }, [folder, prefix, kept]);

  return voucher ? keeping : 'notSaved';
}
