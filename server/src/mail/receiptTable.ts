import {html, type Html} from './html.js';

export type ReceiptRow = [label: string, value: string];

export function formatReceiptText(rows: ReceiptRow[]): string {
  return rows.map(([label, value]) => `${label}: ${value}\n`).join('');
}

export function renderReceiptTable(rows: ReceiptRow[]): Html {
  const tableRows = rows.map(
    ([label, value]) =>
      html`<tr>
        <td style="padding:6px 12px 6px 0;color:#5A5E69">${label}</td>
        <td style="padding:6px 0;text-align:right;font-weight:bold">
          ${value}
        </td>
      </tr>`,
  );
  return html`<table
    style="width:100%;padding-top:10px;border-top:2px dashed #E2E2E8">
    ${tableRows}
  </table>`;
}
