/** Changes one character of a QR payload's signature and keeps it well-formed. */
export function alterSignature(qrPayload: string): string {
  const index = qrPayload.lastIndexOf('.') + 1;
  const replacement = qrPayload[index] === 'A' ? 'B' : 'A';
  return qrPayload.slice(0, index) + replacement + qrPayload.slice(index + 1);
}
