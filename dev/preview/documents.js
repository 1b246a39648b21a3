import { Buffer } from 'buffer';

const ACCEPTED_TYPES_BY_KIND = {
  csv: '.csv,.tsv,.txt',
  image: 'image/*',
  video: 'video/*',
};

export function pickDocument(kind) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = ACCEPTED_TYPES_BY_KIND[kind];
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({
        uri: URL.createObjectURL(file),
        name: file.name,
        size: file.size,
        type: file.type,
      });
    };
    input.click();
  });
}

export async function readDocument({ uri }) {
  const response = await fetch(uri);
  return Buffer.from(await response.arrayBuffer());
}
