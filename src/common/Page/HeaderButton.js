import { useBreakpoint } from '@/hooks/useBreakpoint';
import Button, { IconButton } from '../Button/Button';

/** A button for `Page`'s `actions`, reduced to its icon on a phone. */
export default function HeaderButton(props) {
  const { isPhone } = useBreakpoint();
  return isPhone ? (
    <IconButton {...props} variant="plain" />
  ) : (
    <Button {...props} />
  );
}
