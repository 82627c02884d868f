import sharp from 'sharp';

/** A plain picture, as a sharp pipeline: `samplePicture().jpeg().toBuffer()`. */
export const samplePicture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'steelblue' } });

export const SAMPLE_PDF = Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\n%%EOF\n');
