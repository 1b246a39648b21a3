import axios from 'axios';

/** Posts `fields` and then `file` as a form. Resolves with `{status, body}` for any status. */
export async function postMultipart({
  url,
  headers,
  fields,
  file,
  signal,
  onProgress,
}) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', file);

  const response = await axios.postForm(url, form, {
    headers,
    signal,
    validateStatus: null,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return { status: response.status, body: response.data };
}
