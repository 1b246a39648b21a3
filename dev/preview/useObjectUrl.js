import axios from 'axios';
import { useEffect, useEffectEvent, useState } from 'react';

/** Downloads `{uri, headers}` to an object URL, because a media element cannot send headers. */
export function useObjectUrl({ uri, headers }, onError) {
  const [objectUrl, setObjectUrl] = useState();
  const reportError = useEffectEvent(error => onError?.(error));

  useEffect(() => {
    const controller = new AbortController();
    axios
      .get(uri, { headers, responseType: 'blob', signal: controller.signal })
      .then(
        response => setObjectUrl(URL.createObjectURL(response.data)),
        error => !axios.isCancel(error) && reportError(error),
      );
    return () => controller.abort();
  }, [uri, headers]);

  useEffect(() => () => URL.revokeObjectURL(objectUrl), [objectUrl]);

  return objectUrl;
}
