import { pickDocument } from './documents';

export function pickPhoto() {
  return pickDocument('image');
}

/** The preview has no image cache: `Image` revokes its object URL when it unmounts. */
export async function clearImageCache() {}
