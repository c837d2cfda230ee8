import { type ColumnField, type DateOrder, type ImportReport, Refusal, stopsImport } from '@sesafar/contract';
import { MAX_SHEET_BYTES } from '@sesafar/rules';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { type ApiMutation, useApi, useApiMutation } from '@/hooks/use-api';
import type { PickedSheet } from '@/platform/types/file-picker';

interface SheetChoices {
  sheet?: number;
  dateOrder?: DateOrder;
  /** By the column's letter. */
  assigned?: Record<string, ColumnField | 'none'>;
}

export interface RosterImport {
  preview: UseQueryResult<ImportReport>;
  choices: SheetChoices;
  choose: (choices: SheetChoices) => void;
  saving: ApiMutation<'importRoster'>;
  save: (onSaved: (report: ImportReport) => void) => void;
}

/** The server keeps nothing between a preview and the import, so each sends the file with the same choices. */
export function useRosterImport(slotId: string, file: PickedSheet): RosterImport {
  const api = useApi();
  const [choices, choose] = useState<SheetChoices>({});
  const { assigned = {}, ...rest } = choices;
  const columns =
    Object.entries(assigned)
      .map((pair) => pair.join(':'))
      .join() || undefined;
  const input = { id: slotId, file: file.body, columns, ...rest };
  const preview = useQuery<ImportReport>({
    queryKey: ['roster-import', slotId, file.uri, choices],
    queryFn: ({ signal }) =>
      file.sizeBytes > MAX_SHEET_BYTES
        ? Promise.reject(new Refusal('file_too_large'))
        : api.importRoster({ ...input, preview: true }, { signal }),
    placeholderData: keepPreviousData,
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  const saving = useApiMutation('importRoster');

  function save(onSaved: (report: ImportReport) => void): void {
    // A row that stops it now means that the roster has changed since the preview.
    saving.mutate(input, {
      onSettled: (report) =>
        report && !report.rows.some(({ problems }) => problems.some(stopsImport))
          ? onSaved(report)
          : void preview.refetch(),
    });
  }

  return { preview, choices, choose, saving, save };
}
