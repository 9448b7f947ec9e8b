import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAGE_MARGIN_PT } from '../../core/report/styles';
import { beforeSignOut } from '../session';

/** iOS ignores a page's own margins. */
const margins = { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT };

const reportsFolder = (): Directory => new Directory(Paths.cache, 'reports');

/** A shared file is not encrypted, but must outlive the share sheet. So only the latest is kept, and until sign-out. */
function removeReports(): void {
  const folder = reportsFolder();
  if (folder.exists) folder.delete();
}

beforeSignOut(async () => removeReports());

function newReportFile(name: string): File {
  removeReports();
  reportsFolder().create();
  return new File(reportsFolder(), name);
}

/** Null where a PDF can only be saved from the print dialog. */
export const sharePdf: ((html: string, name: string) => Promise<void>) | null = async (html, name) => {
  const { uri } = await printToFileAsync({ html, margins });
  const file = newReportFile(name);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
};

export async function print(html: string): Promise<void> {
  try {
    await printAsync({ html, margins });
  } catch (error) {
    // This is how iOS reports that the dialog was cancelled.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export async function shareCsv(csv: string, name: string): Promise<void> {
  const file = newReportFile(name);
  file.write(csv);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
