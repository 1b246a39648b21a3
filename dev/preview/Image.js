import { useObjectUrl } from './useObjectUrl';

const imageStyle = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
};

export default function Image({ source, label, onError }) {
  const objectUrl = useObjectUrl(source, onError);
  return objectUrl ? (
    <img
      src={objectUrl}
      alt={label}
      draggable={false}
      style={imageStyle}
      onError={onError}
    />
  ) : null;
}
