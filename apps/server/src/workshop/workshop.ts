import pLimit from 'p-limit';
import { toRefusal, type RefusalBody } from '@sesafar/contract';
import { fileNameOf, SECOND_MS, XLSX } from '@sesafar/rules';
import type { Download } from '../http/handler';
import type { PdfFault } from '../pdf/inspect';
import { unreadableSheet } from '../sheets/reading/import-problem';
import type { FileReading, RosterFile } from '../sheets/reading/read-roster-file';
import type * as papers from './papers';
import type * as sheets from './sheets';
import { openThread, type Thread } from './thread';

type Papers = typeof papers;
type Sheets = typeof sheets;

/** Work that would hold up every request if it ran on their thread. Each kind has a thread, so none waits for another. */
export interface Workshop {
  print: <Name extends keyof Papers>(paper: Name, input: Parameters<Papers[Name]>[0]) => Promise<Buffer>;
  /** `read` runs when the sheet's turn comes, so that only one sheet's rows are in memory. */
  tabulate: <Name extends keyof Sheets>(
    sheet: Name,
    title: string,
    read: () => Promise<Parameters<Sheets[Name]>[0]>,
  ) => Promise<Download>;
  findPdfFault: (path: string) => Promise<PdfFault | undefined>;
  readRosterFile: (file: RosterFile) => Promise<FileReading>;
  close: () => Promise<unknown>;
}

const MAX_WAITING_PDFS = 200;
const MAX_WAITING_SHEETS = 20;
const MAX_WAITING_UPLOADS = 200;
// An idle thread collects no garbage, and this one's is whole files: up to 70 MB in all.
const PDF_THREAD_IDLE_MS = SECOND_MS;
// A PDF of one megabyte can be made to unpack to a thousand.
const OPENING_LIMITS = { ms: 10 * SECOND_MS, bytes: 400 * 1024 ** 2, checkEveryMs: 100 };

/** Gives `work` a signal that aborts once it has taken far more time or memory than any real document does. */
function withinOpeningLimits<Result>(work: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  const limits = new AbortController();
  const [lastMs, mostBytes] = [performance.now() + OPENING_LIMITS.ms, process.memoryUsage.rss() + OPENING_LIMITS.bytes];
  const watch = setInterval(() => {
    if (performance.now() > lastMs || process.memoryUsage.rss() > mostBytes) limits.abort();
  }, OPENING_LIMITS.checkEveryMs);
  return work(limits.signal).finally(() => clearInterval(watch));
}

export function openWorkshop(): Workshop {
  const threads = {
    papers: openThread('papers', MAX_WAITING_PDFS),
    sheets: openThread('sheets', MAX_WAITING_SHEETS),
    pdfs: openThread('pdf-uploads', MAX_WAITING_UPLOADS, PDF_THREAD_IDLE_MS),
    rosters: openThread('roster-uploads', MAX_WAITING_UPLOADS),
  };
  // The limit on memory is on the whole process, so only one upload is open at a time.
  const oneUploadAtATime = pLimit(1);

  function openUpload<Result>(thread: Thread, task: string, input: unknown, pastLimits: Result): Promise<Result> {
    return thread.inTurn((run) =>
      oneUploadAtATime(withinOpeningLimits<Result>, (signal) =>
        run<Result>(task, input, signal).catch((error: unknown) => {
          if (signal.aborted) return pastLimits;
          throw error;
        }),
      ),
    );
  }

  return {
    print: async (paper, input) => Buffer.from(await threads.papers.inTurn((run) => run<Uint8Array>(paper, input))),
    async tabulate(sheet, title, read) {
      const bytes = await threads.sheets.inTurn(async (run) => run<Uint8Array>(sheet, await read()));
      return { mediaType: XLSX, fileName: fileNameOf(title, XLSX), body: Buffer.from(bytes) };
    },
    findPdfFault: (path) => openUpload<PdfFault | undefined>(threads.pdfs, 'findPdfFault', path, 'damaged_pdf'),
    async readRosterFile(file) {
      const read = await openUpload<FileReading | RefusalBody>(
        threads.rosters,
        'readRosterFile',
        file,
        unreadableSheet('unpacks_too_large'),
      );
      if ('code' in read) throw toRefusal(read);
      return read;
    },
    close: () => Promise.all(Object.values(threads).map(({ close }) => close())),
  };
}
