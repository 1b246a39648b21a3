import path from 'node:path';
import { pathToFileURL } from 'node:url';
import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import { getLocalDate } from '@/utils/dates';
import { createCollection } from './collection';

export function buildClip(fields) {
  return {
    id: 'clip-1',
    storeId: 'store-1',
    camera: 'Checkouts',
    recordedAt: '2027-01-09T14:33:00Z',
    durationSec: 300,
    fileId: 'file-1',
    sizeBytes: 182_000_000,
    ...fields,
  };
}

/** Returns the URL of the sample clip for a clip's file, and of the sample floor plan for any other. */
export function getSampleFileUrl(state, fileId) {
  const fileName = state.clips.some(clip => clip.fileId === fileId)
    ? 'sample-clip.mp4'
    : 'floor-plan.png';
  return pathToFileURL(path.join(__dirname, '../samples', fileName)).href;
}

/** Returns the date at `instant` in the store `storeId`. */
export function getStoreDate(state, storeId, instant) {
  return getLocalDate(
    instant,
    state.stores.find(({ id }) => id === storeId).timeZone,
  );
}

export function createClipOperations(state) {
  const clips = createCollection(state, 'clips', buildClip);
  const listStoreClips = storeId =>
    orderBy(
      state.clips.filter(clip => clip.storeId === storeId),
      'recordedAt',
      'desc',
    );
  const getClipDate = clip =>
    getStoreDate(state, clip.storeId, clip.recordedAt);

  return {
    getClipIndex: ({ storeId }) => ({
      cameras: uniq(listStoreClips(storeId).map(clip => clip.camera)).sort(),
      dates: uniq(listStoreClips(storeId).map(getClipDate)).sort(),
    }),
    listClips: ({ storeId, date }) => ({
      items: listStoreClips(storeId).filter(clip => getClipDate(clip) === date),
    }),
    createClip: clips.create,
    updateClip: clips.update,
    deleteClip: clips.delete,
  };
}
