import {html} from './html.js';
import {renderProfileSvg} from './renderProfileSvg.js';
import {STYLE_ELEMENT} from './styleElement.js';

const renderDetails = lines => lines.filter(Boolean).map(line => html`<small>${line}</small>`);

const renderEmphasis = (text, className) =>
  text && html`<div class="${className}"><strong>${text}</strong></div>`;

const renderFigure = ({label, value, details, status}) =>
  html`<div>
    <dt>${label}</dt>
    <dd>
      <div class="time ${status}">${value}</div>
      ${renderDetails(details)}
    </dd>
  </div>`;

const renderStation = ({pin, name, location, flags}) =>
  html`<div class="station">
    <span class="pin">${pin}</span>
    <div>
      ${name}${renderDetails([location])}${flags && html`<small class="flags">${flags}</small>`}
    </div>
  </div>`;

const renderCutoff = ({time, margin, status, slowMargin}) =>
  html`<div>${time}</div>
    ${renderEmphasis(margin, status)}${renderDetails([slowMargin])}`;

const renderLeg = ({summary, details}) =>
  html`<div>${summary}</div>
    ${renderDetails(details)}`;

const renderCarry = ({supplies, waterWarning, headlamp}) =>
  html`<div>${supplies}</div>
    ${renderEmphasis(waterWarning, 'atRisk')}${renderEmphasis(headlamp, 'night')}`;

const renderRow = ({station, isCrewPoint, arrival, cutoff, leg, carry}, columns) =>
  html`<tr class="${isCrewPoint && 'crew'}">
    <th scope="row">${renderStation(station)}</th>
    <td data-label="${columns.arrival}">
      <div class="time">${arrival.time}</div>
      ${renderDetails(arrival.details)}
    </td>
    <td data-label="${columns.cutoff}">${cutoff && renderCutoff(cutoff)}</td>
    <td data-label="${columns.leg}" class="leg">${leg && renderLeg(leg)}</td>
    <td data-label="${columns.carry}">${carry && renderCarry(carry)}</td>
    <td class="blank"></td>
  </tr>`;

const COLUMN_WIDTHS_PCT = {station: 22, arrival: 18, cutoff: 14, leg: 19, carry: 18, actual: 9};

const renderTable = ({columns, rows}) =>
  html`<table>
    <thead>
      <tr>
        ${Object.entries(COLUMN_WIDTHS_PCT).map(
          ([name, widthPct]) =>
            html`<th scope="col" style="width: ${widthPct}%">${columns[name]}</th>`,
        )}
      </tr>
    </thead>
    <tbody>
      ${rows.map(row => renderRow(row, columns))}
    </tbody>
  </table>`;

const renderHandover = ({station, readyBy, details, items}) =>
  html`<section class="handover">
    ${renderStation(station)}
    <p><strong>${readyBy}</strong>${renderDetails(details)}</p>
    ${items.map(item => html`<label><input type="checkbox" />${item}</label>`)}
  </section>`;

const renderProfile = ({layouts, caption, ...profile}) =>
  html`<figure>
    ${Object.entries(layouts).map(([className, layout]) => renderProfileSvg({...profile, layout, className}))}
    <figcaption><small>${caption}</small></figcaption>
  </figure>`;

/** One HTML document with no scripts and no external resources. Every string in `sheet` is plain text. */
export function renderCrewSheet(sheet) {
  return html`<!doctype html>
    <html lang="${sheet.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${sheet.raceName} · ${sheet.title}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          <p class="brand">${sheet.title}</p>
          <h1>${sheet.raceName}</h1>
          <p>${sheet.raceSummary}</p>
        </header>
        <main>
          <dl class="figures">${sheet.figures.map(renderFigure)}</dl>
          ${sheet.profile && renderProfile(sheet.profile)} ${renderTable(sheet.table)}
          <h2>${sheet.handoversTitle}</h2>
          <div class="handovers">${sheet.handovers.map(renderHandover)}</div>
        </main>
        <footer>
          <p><strong>${sheet.safety.title}.</strong> ${sheet.safety.message}</p>
          ${renderDetails(sheet.notes)}
        </footer>
      </body>
    </html>`.text;
}
