const fs = require('node:fs');
const path = require('node:path');

/** A 20-second H.264 video. */
const SAMPLE_CLIP_PATH = path.join(__dirname, 'samples/sample-clip.mp4');

/** Creates a clip of the sample video. `details` is `{camera, recordedAt}`. */
async function uploadSampleClip(api, storeId, details) {
  const { fileId } = await api.postForm('/files', {
    kind: 'clip',
    storeId,
    file: fs.createReadStream(SAMPLE_CLIP_PATH),
  });
  return api.post(`/stores/${storeId}/clips`, { ...details, fileId });
}

module.exports = { SAMPLE_CLIP_PATH, uploadSampleClip };
