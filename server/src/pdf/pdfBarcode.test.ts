import {expect, it, vi} from 'vitest';

import {drawBarcode} from './pdfBarcode';

it('draws the Code 128 bars of "A" across the box', () => {
  const pdf = {rect: vi.fn(), fill: vi.fn()};

  drawBarcode(pdf, 'A', {x: 100, y: 0, width: 92, height: 28});

  const bars = pdf.rect.mock.calls.map(([x, , width]) => `${x}-${x + width}`);
  expect(bars).toEqual([
    ...['100-104', '106-108', '112-114'], // Start B
    ...['122-124', '126-128', '134-138'], // A
    ...['144-146', '152-154', '156-160'], // Checksum
    ...['166-170', '176-182', '184-186', '188-192'], // Stop
  ]);
});
