import { formatModelName } from '@carspotting/domain/spotFields';
import { LIMITS } from '@carspotting/domain/limits';
import { REPORT_REASON_LABELS, REPORT_REASONS_BY_TARGET_TYPE } from '@carspotting/domain/reports';
import { html } from 'hono/html';
import type { SpotSummary } from '../../services/spots/spotSchemas';
import type { Markup, WebPage } from '../../services/webPages/webPage';

export interface ReportFormState {
  /** The input as it was submitted. */
  reason?: string;
  text?: string;
  errors?: { reason?: string; text?: string; form?: string };
}

function renderError(message: string | undefined): Markup {
  return html`${message && html`<p class="error" role="alert">${message}</p>`}`;
}

function renderReasons(selectedReason: string | undefined): Markup[] {
  return REPORT_REASONS_BY_TARGET_TYPE.spot.map(
    (reason) =>
      html`<label class="option">
        <input type="radio" name="reason" value="${reason}" required ${reason === selectedReason && 'checked'} />
        ${REPORT_REASON_LABELS[reason]}
      </label>`,
  );
}

export function buildReportFormPage(spot: SpotSummary, { reason, text, errors }: ReportFormState = {}): WebPage {
  // The focus scrolls the page to the field's error.
  const textFocus = errors?.text && 'autofocus';
  const content = html`
    <form class="report-form" method="post" action="/spots/${spot.id}/report">
      <div>
        <h1>Report this spot</h1>
        <p class="secondary">You don’t need an account, and the spotter won’t know it was you.</p>
      </div>
      ${renderError(errors?.form)}
      <a class="panel reported-spot" href="/spots/${spot.id}">
        <img src="${spot.thumbnailUrl}" alt="" width="108" height="72" />
        <div>
          <p class="label">${spot.brandName}</p>
          <h2>${formatModelName(spot)}</h2>
        </div>
      </a>
      <fieldset>
        <legend class="label">What’s wrong?</legend>
        ${renderError(errors?.reason)}
        <div class="panel options">${renderReasons(reason)}</div>
      </fieldset>
      <div class="field">
        <label class="label" for="text">Details (optional)</label>
        <textarea id="text" name="text" rows="4" aria-describedby="text-hint" ${textFocus}>${text}</textarea>
        ${renderError(errors?.text)}
        <p id="text-hint" class="secondary hint">
          Only moderators read this. Up to ${LIMITS.reportTextLength.toLocaleString('en')} characters.
        </p>
      </div>
      <button class="button" type="submit">Send report</button>
    </form>
  `;
  return { title: 'Report this spot', content };
}

export function buildReportSentPage(spotId: string): WebPage {
  const content = html`
    <section class="message">
      <svg class="check-mark" viewBox="0 0 24 24" aria-hidden="true"><path d="M20 6 9 17l-5-5" /></svg>
      <h1>Thank you</h1>
      <p class="secondary">A moderator will read your report and remove anything that breaks the community rules.</p>
      <a class="button" href="/spots/${spotId}">Back to the spot</a>
    </section>
  `;
  return { title: 'Report sent', content };
}
