import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { A4_LAYOUT } from '@/pdf/printPdf';
import { expoPdf } from '@/services/device/expoPdf';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn().mockResolvedValue({ uri: 'file:///out.pdf' }),
}));

test("printToFile requests A4 with only the platform's own margin mechanism", async () => {
  await expoPdf.printToFile('<head></head>', A4_LAYOUT);

  expect(printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    ...Platform.select({
      ios: { html: '<head></head>', margins: { top: 48, right: 48, bottom: 48, left: 48 } },
      android: { html: expect.stringMatching(/@page {.*margin: 48pt/), textZoom: 100 },
    }),
  });
});
