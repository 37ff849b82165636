import { formatModelName } from '@carspotting/domain/spotFields';
import { formatPower } from '@carspotting/domain/power';
import { getRarityRank } from '@carspotting/domain/rarityTiers';
import { format, parseISO } from 'date-fns';
import { html } from 'hono/html';
import type { Card } from '../../services/cards/cardSchemas';
import type { Photo, Spot } from '../../services/spots/spotSchemas';
import { renderOpenInAppButton, type Markup, type WebPage } from '../../services/webPages/webPage';
import { renderCardSvg } from './cardSvg';

function renderPhoto({ url, width, height, sortIndex }: Photo, carName: string): Markup {
  return html`<a href="${url}">
    <img src="${url}" width="${width}" height="${height}" alt="${carName}, photo ${sortIndex + 1}" loading="lazy" />
  </a>`;
}

function renderSpecifications(spot: Spot): Markup {
  const specifications = [
    ['Engine', spot.powerCombustionKw && formatPower(spot.powerCombustionKw)],
    ['Electric', spot.powerElectricKw && formatPower(spot.powerElectricKw)],
    ['Year', spot.year],
  ].filter(([, value]) => value);
  const items = specifications.map(
    ([label, value]) =>
      html`<div class="panel">
        <dt class="label">${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`${items.length > 0 && html`<dl class="figures">${items}</dl>`}`;
}

function renderReasons({ rarity, reasons }: Card): Markup {
  return html`
    <section class="panel">
      <h2 class="label">Why it is ${rarity}</h2>
      <ul class="reasons">
        ${reasons.map(({ text }) => html`<li>${text}</li>`)}
      </ul>
    </section>
  `;
}

/** A spot without a card shows its cover photo in the card's position. */
export function buildSpotPage(publicUrl: string, spot: Spot, card: Card | undefined): WebPage {
  const title = formatModelName(spot);
  const carName = `${spot.brandName} ${title}`;
  const sighting = [spot.localityName, format(parseISO(spot.spottedAt), 'd MMM yyyy')].filter(Boolean).join(' · ');
  const photos = spot.photos.map((photo) => renderPhoto(photo, carName));
  const galleryPhotos = card ? photos : photos.slice(1);

  const content = html`
    <article class="spot tier-${spot.rarity}">
      ${card ? html`<div class="card">${renderCardSvg(card)}</div>` : html`<div class="cover">${photos[0]}</div>`}
      <div class="details">
        <div>
          <p class="label overline">
            ${spot.brandName}
            <span class="tier"
              ><span aria-hidden="true">${'◆'.repeat(getRarityRank(spot.rarity))}</span> ${spot.rarity}</span
            >
          </p>
          <h1>${title}</h1>
          <p class="secondary">Spotted by <a href="/users/${spot.ownerId}">@${spot.ownerHandle}</a></p>
          <p class="secondary">${[sighting, spot.colour].filter(Boolean).join(' · ')}</p>
        </div>
        ${renderOpenInAppButton(`spots/${spot.id}`)} ${renderSpecifications(spot)}
        ${spot.caption && html`<p class="caption">${spot.caption}</p>`} ${card && renderReasons(card)}
      </div>
    </article>
    ${
      galleryPhotos.length > 0 &&
      html`<section>
        <h2>Photos</h2>
        <div class="gallery">${galleryPhotos}</div>
      </section>`
    }
    <p class="secondary report-link">
      Is this your car, or is something wrong? <a href="/spots/${spot.id}/report" rel="nofollow">Report this spot</a>
    </p>
  `;
  const linkPreview = {
    url: `${publicUrl}/spots/${spot.id}`,
    description: `Spotted by @${spot.ownerHandle} · ${sighting}`,
    imageUrl: spot.photos[0]?.url ?? null,
    isImageLarge: true,
  };
  return { title: carName, linkPreview, content };
}
