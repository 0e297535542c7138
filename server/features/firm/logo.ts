import type { Logo } from '@shared/contracts/firm';
import { invalid } from '../../http/errors';

/** Sharp in print at the review's size, and light enough to go with every email. */
const KEPT = { width: 480, height: 160 };
const MAX_MEGAPIXELS = 40;
const SIGNATURES = ['89504e47', 'ffd8ff'];

/** Redraws the image on white, which suits both themes. Nothing of the uploaded file is kept but its picture. */
export async function readLogo(content: Buffer): Promise<Logo> {
  if (!SIGNATURES.some((signature) => content.toString('hex', 0, 4).startsWith(signature))) {
    throw invalid({ file: 'This file is not a PNG or JPEG image.' });
  }
  // Loaded here, since a firm sets its logo once.
  const { default: sharp } = await import('sharp');
  const { data, info } = await sharp(content, { autoOrient: true, limitInputPixels: MAX_MEGAPIXELS * 1e6 })
    .resize({ ...KEPT, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .png({ palette: true })
    .toBuffer({ resolveWithObject: true })
    .catch(({ message }: Error) => {
      throw invalid({
        file: message.includes('pixel limit')
          ? `This image is over ${MAX_MEGAPIXELS} megapixels. Save a smaller copy, then upload that.`
          : 'This image is damaged or cut short. Save it again, then upload that copy.',
      });
    });
  return { dataUrl: `data:image/png;base64,${data.toString('base64')}`, width: info.width, height: info.height };
}
