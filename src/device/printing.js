import { printToFileAsync } from 'expo-print';

export const printing = {
  /** Sizes are in points. iOS takes `margins`; Android ignores them and follows the document's @page rule. */
  createPdf: async ({ html, width, height, margin }) => {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without textZoom, Android scales the text by the system's font size.
    return (await printToFileAsync({ html, width, height, margins, textZoom: 100 })).uri;
  },
};
