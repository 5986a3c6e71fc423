import sharp from 'sharp';

export const PHOTO = { width: 1600, height: 1200 };

/** A drawn car with a readable plate. `box` is in shares of the upright photo. */
export async function carPhoto(box?, { isSideways = false } = {}) {
  const [x, y, width, height] = box ? pixelsOf(box, PHOTO) : [];
  const plate = `
    <rect x="${x}" y="${y}" width="${width}" height="${height}" rx="8" fill="#f4f4f0"/>
    <text x="${x + width / 2}" y="${y + height * 0.76}" font-size="${height * 0.7}" font-family="sans-serif"
      font-weight="bold" text-anchor="middle" fill="#111">KX7 482</text>`;
  const scene = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO.width}" height="${PHOTO.height}">
      <rect width="1600" height="1200" fill="#a9c7e6"/><rect y="800" width="1600" height="400" fill="#5b5f66"/>
      <path d="M120 1000V620L380 260H1220L1480 620V1000Z" fill="#b3202c"/>
      <path d="M300 580L440 320H1160L1300 580Z" fill="#27313f"/>${box ? plate : ''}
    </svg>`;
  const pixels = await sharp(Buffer.from(scene))
    .rotate(isSideways ? 270 : 0)
    .png()
    .toBuffer();
  const buffer = await sharp(pixels)
    .withMetadata({ orientation: isSideways ? 6 : 1 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  return { name: 'car.jpg', mimeType: 'image/jpeg', buffer };
}

const pixelsOf = ([x, y, width, height], size) =>
  [x * size.width, y * size.height, width * size.width, height * size.height].map(Math.round);

/** The spread of brightness down the middle of a plate: high while its characters show. */
export async function lettering(jpeg, box) {
  const [left, top, width, height] = pixelsOf(box, await sharp(jpeg).metadata());
  const characters = {
    left: left + (width >> 3),
    top: top + (height >> 3),
    width: (width * 3) >> 2,
    height: (height * 3) >> 2,
  };
  const grey = await sharp(jpeg).extract(characters).greyscale().raw().toBuffer();
  const columns = Array.from({ length: characters.width }, (_, x) =>
    grey.filter((_level, index) => index % characters.width === x),
  );
  return Math.max(...columns.map((column) => Math.max(...column) - Math.min(...column)));
}
