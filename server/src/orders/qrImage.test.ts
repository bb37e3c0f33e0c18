import {PNG} from 'pngjs';
import QRCode from 'qrcode';
import {expect, it} from 'vitest';
import {renderQrCode} from './qrImage.js';

it("draws the same pixels as qrcode's writer with a four-module quiet zone", async () => {
  const payload = `4hT9kQ2mZx7LpB1c.Vn3RwE8yUa5JdF0s.1823000000.${'Zm9-v_'.repeat(14)}AQ`;
  const expectedImage = await QRCode.toBuffer(payload, {
    errorCorrectionLevel: 'M',
    margin: 4,
    scale: 5,
  });

  const {data} = PNG.sync.read(renderQrCode(payload));

  expect(data.equals(PNG.sync.read(expectedImage).data)).toBe(true);
});
