import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { getVisibleData } from '@/store/api/getVisibleData';
import {
  useGetClipIndexQuery,
  useListClipsQuery,
} from '@/store/media/clipsApi';
import { getLocalDate } from '@/utils/dates';

/**
 * Loads one day of a store's clips, by default the latest, and holds the selected clip. When
 * the day lacks it, the newest clip of the same camera, or else of any, replaces it.
 */
export function useClipBrowser(store, initialClip, initialStartSec) {
  const createSelection = ({ id, camera, recordedAt }, startSec = 0) => ({
    clipId: id,
    camera,
    date: getLocalDate(recordedAt, store.timeZone),
    startSec,
  });
  const [selection, setSelection] = useState(
    initialClip ? createSelection(initialClip, initialStartSec) : {},
  );
  const [isPaused, setIsPaused] = useState(!initialClip);

  const indexQuery = useGetClipIndexQuery({ storeId: store.id });
  const { cameras = [], dates = [] } = getVisibleData(indexQuery) ?? {};
  const date = dates.length > 0 ? (selection.date ?? dates.at(-1)) : undefined;
  const dayQuery = useListClipsQuery(
    date ? { storeId: store.id, date } : skipToken,
  );
  const dayClips = (date && getVisibleData(dayQuery)?.items) ?? [];
  const clip =
    dayClips.find(({ id }) => id === selection.clipId) ??
    dayClips.find(({ camera }) => camera === selection.camera) ??
    dayClips[0];

  return {
    query: date ? dayQuery : indexQuery,
    cameras,
    dates,
    date,
    dayClips,
    cameraClips: dayClips.filter(({ camera }) => camera === clip.camera),
    clip,
    startSec: clip && clip.id === selection.clipId ? selection.startSec : 0,
    isPaused,
    setIsPaused,
    selectDate(newDate) {
      setSelection({ date: newDate, camera: clip?.camera ?? selection.camera });
      setIsPaused(true);
    },
    selectClip(newClip, { shouldPlay = false } = {}) {
      setSelection(createSelection(newClip));
      setIsPaused(!shouldPlay);
    },
  };
}
