const GROUPED = /^\d{1,3}([.,])\d{3}(\1\d{3})*$/;

/** Groups an amount again when one digit is typed into it or deleted, or "445.000" would become 445 with two decimals. */
export function regrouped(before: string, after: string): string {
  const mark = GROUPED.exec(before)?.[1];
  const [shorter, longer] = before.length < after.length ? [before, after] : [after, before];
  const byOneDigit = [...longer].some(
    (character, index) => /\d/.test(character) && longer.slice(0, index) + longer.slice(index + 1) === shorter,
  );
  return mark && byOneDigit ? after.replace(/\D/g, '').replace(/\B(?=(\d{3})+$)/g, mark) : after;
}
