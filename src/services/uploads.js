import {
  CachesDirectoryPath,
  exists,
  stopUpload,
  unlink,
  uploadFiles,
} from '@dr.pogodin/react-native-fs';
import axios from 'axios';
import { Platform } from 'react-native';
import { ApiError } from '@/api/ApiError';
import { postMultipart } from '@/api/postMultipart';
import { getFilePath } from './documents';

// The server detects a file's type, and a picker may report none.
const CONTENT_TYPE = 'application/octet-stream';

function parseBody(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** On iOS both React Native and react-native-fs hold a whole multipart body in memory. */
async function postRawFile({ url, headers, fields, file, signal, onProgress }) {
  const filepath = getFilePath(file.uri);
  const job = uploadFiles({
    toUrl: axios.getUri({ url, params: fields }),
    headers,
    binaryStreamOnly: true,
    files: [{ filename: file.name, filepath, filetype: CONTENT_TYPE }],
    progress({ jobId, totalBytesSent, totalBytesExpectedToSend }) {
      // Every listener receives the events of every job.
      if (jobId === job.jobId) {
        onProgress(totalBytesSent / totalBytesExpectedToSend);
      }
    },
  });
  signal.addEventListener('abort', () => stopUpload(job.jobId));

  const { statusCode, body } = await job.promise.catch(async error => {
    // A status of 400 or more rejects, with the response in `result`.
    if (error.result) {
      return error.result;
    }
    throw (await exists(filepath))
      ? error
      : new ApiError({ code: 'unreadableFile' });
  });
  return { status: statusCode, body: parseBody(body) };
}

/**
 * Streams a picked file. Takes `{url, headers, fields, file, signal, onProgress(fraction)}` and
 * resolves with `{status, body}`. Without a response it rejects, or resolves without `status`.
 */
export function sendFile(request) {
  if (Platform.OS === 'ios') {
    return postRawFile(request);
  }
  // On Android react-native-fs can neither read a content:// URI nor abort.
  const { uri, name } = request.file;
  return postMultipart({ ...request, file: { uri, name, type: CONTENT_TYPE } });
}

/** Deletes a picker's copy of a file. On Android, a `uri` outside the cache is the user's own file. */
export async function releaseFile({ uri }) {
  const path = getFilePath(uri);
  const isCopy = Platform.OS === 'ios' || path.startsWith(CachesDirectoryPath);
  if (isCopy && (await exists(path))) {
    await unlink(path);
  }
}
