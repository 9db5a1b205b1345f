import type { CryptoService } from '@/services/crypto';
import { concatBytes } from '@/utils/bytes';

import { BackupError, decodeOrFail } from './BackupError';
import { MAX_LINE_LENGTH } from './format';

const MIN_UTF8_LEAD_BYTE = 0xc0;

/** Splits a stream of UTF-8 chunks into lines. */
export class LineSplitter {
  private readonly crypto: CryptoService;
  private pendingBytes: Uint8Array = new Uint8Array();
  private pendingLine = '';

  constructor(crypto: CryptoService) {
    this.crypto = crypto;
  }

  /** Returns the lines that `chunk` completes. */
  splitChunk(chunk: Uint8Array, isLastChunk: boolean): string[] {
    const bytes = concatBytes(this.pendingBytes, chunk);
    // A character that starts in the last three bytes may continue in the next chunk.
    const tail = bytes.subarray(-3);
    const leadIndex = isLastChunk ? -1 : tail.findIndex((byte) => byte >= MIN_UTF8_LEAD_BYTE);
    const completeLength = leadIndex === -1 ? bytes.length : bytes.length - tail.length + leadIndex;
    this.pendingBytes = bytes.subarray(completeLength);

    const text = decodeOrFail('UTF-8', () =>
      this.crypto.convertToText(bytes.subarray(0, completeLength), 'utf8'),
    );
    const [firstPart = '', ...otherParts] = text.split('\n');
    if (this.pendingLine.length + firstPart.length > MAX_LINE_LENGTH) {
      throw new BackupError('damaged', `line length must be at most ${MAX_LINE_LENGTH}`);
    }
    const lines = [this.pendingLine + firstPart, ...otherParts];
    if (!isLastChunk) this.pendingLine = lines.pop() ?? '';
    return lines;
  }
}
