/** Groups by hand because `Intl` puts a no-break space after "Rp". */
export function groupThousands(amount: number): string {
  return String(amount).replace(/\B(?=(\d{3})+$)/g, '.');
}

export function formatRupiah(amountIdr: number): string {
  return `${amountIdr < 0 ? '−' : ''}Rp ${groupThousands(Math.abs(amountIdr))}`;
}

const TYPED_AMOUNT = /^(?:rp\.?|idr)?\s*(\d+|[1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:(?!\2\d)[.,]00|[.,]-)?$/i;

/** Reads whole rupiah as people type them. A fraction or uneven groups ("1.25", "31.90.000") could be a slip, so are not read. */
export function parseRupiah(typed: string): number | undefined {
  const digits = TYPED_AMOUNT.exec(typed.trim().replace(/(\d{4})[.,]00$/, '$1'))?.[1];
  const amount = Number(digits?.replace(/\D/g, ''));
  return Number.isSafeInteger(amount) ? amount : undefined;
}
