import { useServices } from '@/services/ServicesContext';
import { colors } from '@/theme';

/** A decorative Material Design icon. `color` is a key of `colors`. */
export default function Icon({ name, size = 20, color = 'text' }) {
  const { Icon: FontIcon } = useServices();
  return <FontIcon aria-hidden name={name} size={size} color={colors[color]} />;
}
