import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { PdfHandOver } from '@/components/account/files/PdfHandOver';
import { toast } from '@/components/ui';
import type { PdfViewProps } from '../types/private-files';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** iOS draws a PDF in a web view. Android's cannot, so the file is lent to the phone's reader. */
export function PdfView({ uri, title }: PdfViewProps): ReactElement {
  const { t } = useTranslation('files');
  if (Platform.OS === 'ios')
    return <WebView aria-label={title} source={{ uri }} originWhitelist={['file://*']} javaScriptEnabled={false} />;

  function lend(): void {
    const intent = { data: new File(uri).contentUri, type: 'application/pdf', flags: FLAG_GRANT_READ_URI_PERMISSION };
    startActivityAsync('android.intent.action.VIEW', intent).catch(() => toast(t('pdf.noReader'), { tone: 'wrong' }));
  }
  return <PdfHandOver title={title} onOpen={lend} />;
}
