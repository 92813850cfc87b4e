const SIZE = 640;

const escapeXml = (text) => text.replaceAll('&', '&amp;');

export const drawCoin = (metal, inscription) => `
  <rect width="100" height="100" fill="#2a2e38"/>
  <circle cx="50" cy="51.5" r="38" fill="#000" opacity=".35"/>
  <circle cx="50" cy="50" r="38" fill="${metal}"/>
  <path d="M23 77a38 38 0 0 1 54-54z" fill="#fff" opacity=".14"/>
  <circle cx="50" cy="50" r="33" fill="none" stroke="#000" stroke-opacity=".3" stroke-width="1.4" stroke-dasharray="0.1 2.6" stroke-linecap="round"/>
  <text x="50" y="57" font-family="serif" font-size="20" font-weight="bold" text-anchor="middle" opacity=".5">${inscription}</text>`;

export const drawBook = (color, title) => {
  const lines = title.match(/\S.{0,10}(?=\s|$)|\S+/g);
  const text = lines.map(
    (line, index) =>
      `<text x="52" y="${36 + index * 8}" font-family="serif" font-size="6.5" text-anchor="middle" fill="#fdf3d8">${escapeXml(line)}</text>`,
  );
  return `
    <rect width="100" height="100" fill="#e9e1d3"/>
    <rect x="26" y="16" width="52" height="72" rx="2" opacity=".2"/>
    <rect x="24" y="14" width="52" height="72" rx="2" fill="${color}"/>
    <rect x="24" y="14" width="4" height="72" opacity=".25"/>
    <path d="M36 24h32M36 76h32" stroke="#fdf3d8" stroke-width=".6"/>${text.join('')}`;
};

export const drawPlant = (background, leafCount, leafWidth) => {
  const leaves = Array.from({ length: leafCount }, (unused, index) => {
    const angle = (index / (leafCount - 1) - 0.5) * 110;
    return `<path transform="rotate(${angle} 50 66)" d="M50 66q${-leafWidth}-28 0-48q${leafWidth} 20 0 48" fill="${index % 2 ? '#3f8f4f' : '#25683c'}"/>`;
  });
  return `<rect width="100" height="100" fill="${background}"/>${leaves.join('')}
    <path d="M38 66h24l-3 20H41z" fill="#b9623c"/><rect x="36" y="62" width="28" height="6" rx="1" fill="#cc7449"/>`;
};

/** Returns a data URI for `shapes`, which are SVG elements on a 100 by 100 canvas. */
export const toPictureUri = (shapes) =>
  `data:image/svg+xml,${encodeURIComponent(`<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}" viewBox="0 0 100 100">${shapes}</svg>`)}`;
