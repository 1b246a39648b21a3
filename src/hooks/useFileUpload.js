import { nanoid } from '@reduxjs/toolkit';
import floor from 'lodash/floor';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '@/services/ServicesContext';
import { uploadFile } from '@/store/media/uploadFile';

/**
 * Runs one upload at a time of a `floorPlan` or a `clip`; show it with `UploadProgress`.
 *
 * `start(file, attachFile)` sends a picked file and then awaits `attachFile(fileId,
 * idempotencyKey)`. `file` stays set until that succeeds or the upload is cancelled, which
 * unmounting also does. `retry` repeats only the step that failed.
 */
export function useFileUpload(kind, storeId) {
  const dispatch = useDispatch();
  const { uploads } = useServices();
  const [file, setFile] = useState(null);
  const [fraction, setFraction] = useState(0);
  const [error, setError] = useState(null);
  const activeJob = useRef(null);

  const endJob = useCallback(() => {
    const job = activeJob.current;
    if (job) {
      activeJob.current = null;
      job.controller.abort();
      uploads.releaseFile(job.file);
      setFile(null);
    }
  }, [uploads]);
  useEffect(() => endJob, [endJob]);

  async function runJob(job) {
    const { signal } = job.controller;
    // Whole percents bound the number of renders.
    const onProgress = sentFraction =>
      !signal.aborted && setFraction(floor(sentFraction, 2));
    setError(null);
    setFraction(job.fileId ? 1 : 0);
    try {
      job.fileId ??= await dispatch(
        uploadFile({ kind, storeId, file: job.file, signal, onProgress }),
      );
      if (!signal.aborted) {
        await job.attachFile(job.fileId, job.idempotencyKey);
      }
      if (!signal.aborted) {
        endJob();
      }
    } catch (jobError) {
      if (jobError.code === 'unknownFile') {
        // The unattached file has expired on the server.
        job.fileId = undefined;
      }
      if (!signal.aborted) {
        setError(jobError);
      }
    }
  }

  function start(pickedFile, attachFile) {
    endJob();
    activeJob.current = {
      file: pickedFile,
      attachFile,
      controller: new AbortController(),
      idempotencyKey: nanoid(),
    };
    setFile(pickedFile);
    runJob(activeJob.current);
  }

  return {
    file,
    fraction,
    error,
    isRunning: Boolean(file) && !error,
    start,
    cancel: endJob,
    retry: () => runJob(activeJob.current),
  };
}
