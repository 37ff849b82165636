import {
  calculateCardPhotoBoxes,
  CARD_BODY_BOX,
  CARD_BODY_RADIUS,
  CARD_COLOUR_LOGO_BOX,
  CARD_LOGO_BOX,
  CARD_PHOTO_BOX,
  CARD_RADIUS,
  CARD_SIZE,
} from '@carspotting/domain/cards/cardGeometry';
import { buildCardLayout, describeCard } from '@carspotting/domain/cards/cardLayout';
import { CARD_HATCH, CARD_MATERIALS } from '@carspotting/domain/cards/cardMaterials';
import type { CardShape } from '@carspotting/domain/cards/cardShapes';
import type { CardText } from '@carspotting/domain/cards/cardText';
import type { Box } from '@carspotting/domain/photoEdits';
import { html } from 'hono/html';
import type { Card } from '../../services/cards/cardSchemas';
import type { Markup } from '../../services/webPages/webPage';

function renderBoxAttributes({ x, y, w, h }: Box): Markup {
  return html`x="${x}" y="${y}" width="${w}" height="${h}"`;
}

function renderGradient(id: string, colors: readonly string[]): Markup {
  const stops = colors.map(
    (color, index) => html`<stop offset="${index / (colors.length - 1)}" stop-color="${color}" />`,
  );
  return html`<linearGradient id="${id}" x2="1" y2="1">${stops}</linearGradient>`;
}

function renderImage(url: string, box: Box): Markup {
  return html`<image href="${url}" ${renderBoxAttributes(box)} preserveAspectRatio="none" />`;
}

function renderLogo({ url, style }: NonNullable<Card['brandLogo']>): Markup {
  if (style === 'monochrome') return html`<g class="inverted">${renderImage(url, CARD_LOGO_BOX)}</g>`;
  return html`
    <rect ${renderBoxAttributes(CARD_LOGO_BOX)} rx="${CARD_LOGO_BOX.w / 2}" fill="#FFFFFF" />
    ${renderImage(url, CARD_COLOUR_LOGO_BOX)}
  `;
}

function renderText({ text, x, y, width, align, font, size, color, letterSpacing = 0, suffix }: CardText): Markup {
  const suffixSpan = suffix && html`<tspan font-size="${suffix.size}" fill="${suffix.color}">${suffix.text}</tspan>`;
  return html`<text
    class="font-${font}"
    x="${align === 'right' ? x + width : x}"
    y="${y + size}"
    text-anchor="${align === 'right' ? 'end' : 'start'}"
    font-size="${size}"
    letter-spacing="${letterSpacing}"
    fill="${color}"
    >${text}${suffixSpan}</text
  >`;
}

function renderShape({ path, color, x, y, scale }: CardShape): Markup {
  return html`<path d="${path}" fill="${color}" transform="translate(${x} ${y}) scale(${scale})" />`;
}

export function renderCardSvg(card: Card): Markup {
  const { width, height } = CARD_SIZE;
  const { frameColors, bodyColors, accentColor } = CARD_MATERIALS[card.rarity];
  const { texts, shapes } = buildCardLayout(card);
  const { clipBox, imageBox } = calculateCardPhotoBoxes(card.photoFrame);
  const hatch = html`<path
    d="${CARD_HATCH.path}"
    stroke="${accentColor}"
    stroke-width="${CARD_HATCH.strokeWidth}"
    opacity="${CARD_HATCH.opacity}"
  />`;
  return html`
    <svg viewBox="0 0 ${width} ${height}" role="img" aria-label="${describeCard(card)}">
      ${renderGradient('frame', frameColors)} ${renderGradient('body', bodyColors)}
      <clipPath id="body-clip"><rect ${renderBoxAttributes(CARD_BODY_BOX)} rx="${CARD_BODY_RADIUS}" /></clipPath>
      <clipPath id="photo-clip"><rect ${renderBoxAttributes(clipBox)} /></clipPath>
      <rect width="${width}" height="${height}" rx="${CARD_RADIUS}" fill="url(#frame)" />
      <g clip-path="url(#body-clip)">
        <rect ${renderBoxAttributes(CARD_BODY_BOX)} fill="url(#body)" />
        ${card.foil && hatch} ${renderImage(card.thumbnailUrl, CARD_PHOTO_BOX)}
        <g clip-path="url(#photo-clip)">${renderImage(card.photoUrl, imageBox)}</g>
        ${card.brandLogo && renderLogo(card.brandLogo)} ${texts.map(renderText)} ${shapes.map(renderShape)}
      </g>
    </svg>
  `;
}
