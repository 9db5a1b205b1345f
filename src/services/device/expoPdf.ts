import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { addPageRule, type PdfService } from '@/services/pdf';

export const expoPdf: PdfService = {
  printToFile: async (html, layout) => {
    const { widthPt: width, heightPt: height, marginPt } = layout;
    const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
    // Only iOS reads `margins`, and some of its versions would add an @page margin to them.
    const options =
      Platform.OS === 'ios'
        ? { html, margins }
        : { html: addPageRule(html, layout), textZoom: 100 };
    return (await printToFileAsync({ width, height, ...options })).uri;
  },
};
