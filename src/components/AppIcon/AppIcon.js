import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette } from '../../context/AccentContext';

/** A decorative icon. `color` is a key of the palette, or a colour. */
const AppIcon = ({ name, size = 20, color = 'muted' }) => {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={palette[color] ?? color} aria-hidden />;
};

export default AppIcon;
