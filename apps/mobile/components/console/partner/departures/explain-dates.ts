import { isRefusal } from '@sesafar/contract';
import type { SlotDates } from '@sesafar/rules';
import { findDateProblem } from '@/lib/console/partner/date-problems';

type Fields = Record<keyof SlotDates, { value: string; error: string | undefined }>;

/** Puts the reason beside dates that the server has refused, in place of "not valid". */
export function explainDates<Dates extends Fields>(
  fields: Dates,
  refusal: unknown,
  offering: Parameters<typeof findDateProblem>[0] | undefined,
  had?: SlotDates,
): Dates {
  const { startDate, endDate } = fields;
  const refused =
    isRefusal(refusal, 'invalid_request') && (startDate.error ?? endDate.error) && startDate.value <= endDate.value;
  const problem =
    refused && offering && findDateProblem(offering, { startDate: startDate.value, endDate: endDate.value }, had);
  if (!problem) return fields;
  const errorOf = (field: keyof SlotDates): string | undefined =>
    field === problem.field ? problem.message : undefined;
  return {
    ...fields,
    startDate: { ...startDate, error: errorOf('startDate') },
    endDate: { ...endDate, error: errorOf('endDate') },
  };
}
