import { MINUTE } from '../../core/time/instants';
import { beforeSignOut } from '../session';
import type * as native from './output';

export const sharePdf: typeof native.sharePdf = null;

const FRAME_ID = 'printed-report';

/** A browser does not reliably say when its dialog is finished with the frame, so it stays until the next or sign-out. */
const removeFrame = (): void => document.getElementById(FRAME_ID)?.remove();

beforeSignOut(async () => removeFrame());

/** In a browser expo-print prints the app's own page, so the report gets a frame of its own. */
export const print: typeof native.print = (html) =>
  new Promise((resolve) => {
    removeFrame();
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, id: FRAME_ID, tabIndex: -1 });
    frame.setAttribute('aria-hidden', 'true');
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    frame.onload = () => {
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });

export const shareCsv: typeof native.shareCsv = async (csv, name) => {
  const href = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
};
