import { postMultipart } from '@/api/postMultipart';

export async function sendFile(request) {
  const response = await fetch(request.file.uri);
  return postMultipart({ ...request, file: await response.blob() });
}

export async function releaseFile({ uri }) {
  URL.revokeObjectURL(uri);
}
