import {html} from './html.js';
import {renderProfileSvg} from './renderProfileSvg.js';
import {STYLE_ELEMENT} from './styleElement.js';

const renderDetails = lines => lines.filter(Boolean).map(line => html`<small>${line}</small>`);

const renderSpan = (text, className) => text && html`<span class="${className}">${text}</span>`;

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
      ${name}<small class="facts">${renderSpan(location)} ${renderSpan(flags, 'flags')}</small>
    </div>
  </div>`;

const renderArrival = ({time, details}) =>
  html`<div class="time">${time}</div>
    ${renderDetails(details)}`;

const renderCutoff = ({time, margin, status, slowMargin}) =>
  html`<div class="facts">${renderSpan(time)} ${renderSpan(margin, status)}</div>
    ${renderDetails([slowMargin])}`;

const renderLeg = ({length, hills, supplies, weather, waterWarning, headlamp}, columnCount) =>
  html`<tr class="leg">
    <td colspan="${columnCount}">
      <div class="facts">
        ${renderSpan(length)} ${renderSpan(hills)} ${renderSpan(supplies, 'supplies')}
        ${renderSpan(headlamp, 'night')} ${renderSpan(weather)}
        ${renderSpan(waterWarning, 'atRisk')}
      </div>
    </td>
  </tr>`;

const renderRemarks = ({meal, note, isCrewPoint}, columnCount) =>
  (meal || note) &&
  html`<tr class="remarks ${isCrewPoint && 'crew'}">
    <td colspan="${columnCount}">
      ${note && html`<p class="note">${note}</p>`} ${renderDetails([meal])}
    </td>
  </tr>`;

function renderRow(row, columns, widthsPct) {
  const {station, isCrewPoint, arrival, goalTimes, elapsed, cutoff, leg} = row;
  const columnCount = Object.keys(widthsPct).length;
  return html`<tbody>
    <tr class="stop ${isCrewPoint && 'crew'}">
      <th scope="row">${renderStation(station)}</th>
      <td data-label="${columns.arrival}">${renderArrival(arrival)}</td>
      <td data-label="${columns.elapsed}">
        ${elapsed && [renderSpan(elapsed.time), renderDetails([elapsed.stop])]}
      </td>
      <td data-label="${columns.cutoff}" class="cutoff">${cutoff && renderCutoff(cutoff)}</td>
      ${
        widthsPct.goals &&
        html`<td data-label="${columns.goals}" class="goals">${renderDetails(goalTimes)}</td>`
      }
      <td class="blank"></td>
    </tr>
    ${renderRemarks(row, columnCount)} ${leg && renderLeg(leg, columnCount)}
  </tbody>`;
}

function renderTable({columns, rows}) {
  const widthsPct = rows.some(row => row.goalTimes.length > 0)
    ? {station: 24, arrival: 18, elapsed: 10, cutoff: 22, goals: 17, actual: 9}
    : {station: 37, arrival: 18, elapsed: 12, cutoff: 22, actual: 11};
  return html`<table>
    <thead>
      <tr>
        ${Object.entries(widthsPct).map(
          ([name, widthPct]) =>
            html`<th scope="col" style="width: ${widthPct}%">${columns[name]}</th>`,
        )}
      </tr>
    </thead>
    ${rows.map(row => renderRow(row, columns, widthsPct))}
  </table>`;
}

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

const renderLink = ({url, label, size, path}) =>
  html`<a class="link" href="${url}">
    <svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges" aria-hidden="true">
      <path d="${path}" />
    </svg>
    ${label}
  </a>`;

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
          <div>
            <p class="brand">${sheet.title}</p>
            <h1>${sheet.raceName}</h1>
            <p>${sheet.raceSummary}</p>
          </div>
          ${sheet.link && renderLink(sheet.link)}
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
