import type { ReactElement } from 'react';
import { PdfHandOver } from '@/components/account/files/PdfHandOver';
import type { PdfViewProps } from '../types/private-files';

export function PdfView({ uri, title }: PdfViewProps): ReactElement {
  // Browsers on Android have no reader of their own.
  if (!navigator.pdfViewerEnabled) return <PdfHandOver title={title} onOpen={() => window.open(uri)} />;
  return <iframe title={title} src={`${uri}#navpanes=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}
