import {PALETTE} from '@ridgepace/shared';
import {html} from './html.js';

const colors = PALETTE.light;

// Every status is also written as text, so the sheet prints in black and white.
export const STYLE_ELEMENT = html`<style>
  @page {
    margin: 12mm;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  body {
    max-width: 800px;
    margin: auto;
    color: ${colors.text};
    background: ${colors.surface};
    font:
      12px/1.4 -apple-system,
      Roboto,
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  header {
    display: flex;
    flex-wrap: wrap;
    gap: 0 12px;
    align-items: center;
  }
  header div {
    flex: 1 1 260px;
  }
  .link {
    width: 112px;
    color: ${colors.accent};
    font-weight: 700;
    text-align: center;
  }
  .link svg {
    display: block;
  }
  h1 {
    font-size: 30px;
    line-height: 1.15;
    letter-spacing: -0.02em;
  }
  h2,
  dt,
  thead th,
  td::before,
  .brand {
    color: ${colors.textMuted};
    font-size: 0.85em;
    font-weight: 700;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  h2 {
    margin: 18px 0 6px;
    break-after: avoid;
  }
  small {
    display: block;
    color: ${colors.textMuted};
    font-size: 0.92em;
    font-weight: 400;
  }
  .brand,
  .flags,
  .clear {
    color: ${colors.accent};
  }
  .atRisk,
  .suspect {
    color: ${colors.warning};
  }
  .missed {
    color: ${colors.danger};
  }
  .night {
    color: ${colors.info};
  }
  .time {
    font-size: 1.3em;
    font-weight: 800;
    white-space: nowrap;
  }
  .figures {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(max(130px, 22%), 1fr));
    gap: 12px;
    margin: 12px 0;
    padding-top: 10px;
    border-top: 2px solid;
  }
  .figures .time {
    font-size: 20px;
  }
  svg {
    width: 100%;
    font-size: 11px;
    overflow: visible;
  }
  svg.narrow {
    display: none;
  }
  table {
    width: 100%;
    margin-top: 10px;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 4px 6px;
    text-align: left;
  }
  tbody {
    break-inside: avoid;
  }
  .note {
    font-weight: 700;
    white-space: pre-line;
  }
  .stop,
  .remarks {
    border: 1px solid ${colors.controlBorder};
  }
  .crew {
    background: ${colors.accentTint};
  }
  .blank {
    border-left: 1px solid ${colors.controlBorder};
  }
  .facts {
    display: flex;
    flex-wrap: wrap;
    column-gap: 10px;
  }
  .facts :is(.clear, .atRisk, .suspect, .missed, .night, .flags) {
    font-weight: 700;
  }
  .leg td {
    padding: 0 0 0 15px;
  }
  .leg .facts {
    padding: 5px 0 5px 17px;
    border-left: 2px solid ${colors.border};
    color: ${colors.textMuted};
    font-size: 0.92em;
  }
  .supplies {
    color: ${colors.text};
  }
  .station {
    display: flex;
    gap: 8px;
    align-items: center;
    font-weight: 700;
  }
  .pin {
    flex: none;
    width: 20px;
    height: 20px;
    border-radius: 50%;
    color: ${colors.surface};
    background: ${colors.text};
    font-size: 11px;
    line-height: 20px;
    text-align: center;
  }
  .handovers {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(220px, 1fr));
    gap: 8px;
  }
  .handover {
    padding: 10px;
    border: 1px solid ${colors.controlBorder};
    border-radius: 10px;
    break-inside: avoid;
  }
  .handover p {
    margin: 6px 0;
  }
  .handover label {
    display: flex;
    gap: 8px;
    align-items: center;
    padding: 2px 0;
  }
  .handover input {
    flex: none;
  }
  footer {
    display: grid;
    gap: 4px;
    margin-top: 16px;
    padding-top: 8px;
    border-top: 2px solid;
    break-inside: avoid;
  }
  @media screen {
    body {
      padding: 24px 16px;
    }
  }
  @media screen and (max-width: 680px) {
    body {
      font-size: 15px;
    }
    thead,
    td.blank,
    td:not(:has(*)),
    svg.wide {
      display: none;
    }
    svg.narrow {
      display: block;
    }
    table,
    tbody,
    .remarks,
    .remarks td,
    .leg,
    .leg td {
      display: block;
    }
    .stop {
      display: grid;
      grid-template-columns: 3fr 2fr;
      padding: 6px;
      border-radius: 12px;
    }
    .stop:has(+ .remarks) {
      border-bottom: 0;
      border-radius: 12px 12px 0 0;
    }
    .remarks {
      padding: 6px;
      border-radius: 0 0 12px 12px;
    }
    .stop th,
    .cutoff,
    .goals {
      grid-column: 1 / -1;
    }
    td::before {
      display: block;
      content: attr(data-label);
    }
    .handover label {
      min-height: 44px;
    }
  }
</style>`;
