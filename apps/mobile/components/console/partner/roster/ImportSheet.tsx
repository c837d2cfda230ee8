import { detailsOf, type ImportReport, isRefusal, stopsImport } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Pulse, Row, Segments, Sheet, SkeletonRows, toast } from '@/components/ui';
import { useRosterImport } from '@/hooks/console/partner/use-roster-import';
import { describeError } from '@/lib/describe-error';
import { dotted } from '@/lib/figures';
import type { PickedSheet } from '@/platform/types/file-picker';
import { DateOrderQuestion, ImportColumns } from './ImportChoices';
import { ImportRows } from './ImportRows';
import type { RosterSheetProps } from './open-roster';

function tally({
  rows,
  seatsLeft,
}: ImportReport): Record<'fresh' | 'completes' | 'known' | 'stopped' | 'over', number> {
  const count = (outcome: string): number => rows.filter((row) => row.outcome === outcome).length;
  const stopped = rows.filter(({ problems }) => problems.some(stopsImport)).length;
  return {
    fresh: count('new'),
    completes: count('completes'),
    known: count('listed') + count('repeated'),
    stopped,
    over: count('new') - seatsLeft,
  };
}

function Verdict({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation('rosterImport', { keyPrefix: 'verdict' });
  const { fresh, completes, known, stopped, over } = tally(report);
  if (stopped > 0) return <Notice tone="wrong" title={t('stopped', { count: stopped })} body={t('stoppedHint')} />;
  if (over > 0)
    return <Notice tone="wrong" title={t('over', { fresh, seats: report.seatsLeft })} body={t('overHint')} />;
  const body = dotted(completes > 0 && t('completes', { total: completes }), known > 0 && t('known', { total: known }));
  return (
    <Notice
      tone={fresh + completes > 0 ? 'good' : 'neutral'}
      title={fresh > 0 ? t('fresh', { count: fresh }) : t('nobodyNew')}
      body={body}
    />
  );
}

/** What was understood of a file, before any of it is saved. */
export function ImportSheet({
  roster,
  file,
  onPickAnother,
  onClose,
}: RosterSheetProps & { file: PickedSheet; onPickAnother: () => void }): ReactElement {
  const { t } = useTranslation(['rosterImport', 'kit']);
  const importing = useRosterImport(roster.departure.id, file);
  const { preview, saving } = importing;
  const [part, setPart] = useState<'rows' | 'columns'>('rows');
  const report = preview.data;
  const counts = report && tally(report);
  const ready =
    counts && !preview.isFetching && counts.stopped === 0 && counts.over <= 0 && counts.fresh + counts.completes > 0;

  function explain(error: Error): string {
    const reason = detailsOf(error, 'sheet_unreadable')?.reason;
    if (reason) return t(`unreadable.${reason}`);
    return isRefusal(error, 'file_too_large') || isRefusal(error, 'too_many_rows')
      ? t('unreadable.too_large')
      : describeError(error);
  }

  function finish({ added, completed }: ImportReport): void {
    onClose();
    toast(
      dotted(added > 0 && t('added', { count: added }), completed > 0 && t('completed', { total: completed })) ||
        t('allListed'),
    );
  }

  const footer = (
    <>
      {saving.error && <Notice tone="wrong" body={explain(saving.error)} />}
      <Row wrap>
        <Button grow variant="outline" label={t('another')} onPress={onPickAnother} />
        <Button
          grow
          label={ready && counts.fresh > 0 ? t('add', { count: counts.fresh }) : t('save')}
          disabled={!ready}
          busy={saving.isPending}
          onPress={() => importing.save(finish)}
        />
      </Row>
    </>
  );
  const retry = (): void => (importing.choices.sheet === undefined ? void preview.refetch() : importing.choose({}));
  const mayRetry = !isRefusal(preview.error) || importing.choices.sheet !== undefined;

  return (
    <Sheet visible tall broad title={file.name} footer={footer} onClose={onClose}>
      {preview.error && (
        <Notice
          tone="wrong"
          body={explain(preview.error)}
          action={mayRetry ? { label: t('kit:retry'), onPress: retry } : undefined}
        />
      )}
      {preview.isPending && (
        <Pulse>
          <SkeletonRows />
        </Pulse>
      )}
      {report && (
        <>
          <Verdict report={report} />
          <DateOrderQuestion report={report} importing={importing} />
          <Segments
            label={t('preview')}
            options={(['rows', 'columns'] as const).map((value) => ({
              value,
              label: `${t(value)} (${report[value].length})`,
            }))}
            value={part}
            onChange={setPart}
          />
          {part === 'rows' ? <ImportRows report={report} /> : <ImportColumns report={report} importing={importing} />}
        </>
      )}
    </Sheet>
  );
}
