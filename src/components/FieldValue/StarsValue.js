import { Text } from 'react-native';
import { usePalette } from '../../context/AccentContext';

const StarsValue = ({ field, value }) => {
  const palette = usePalette();
  return (
    <>
      <Text style={{ color: palette.star }}>{'★'.repeat(value)}</Text>
      <Text style={{ color: palette.muted }}>{'☆'.repeat(field.options.maxStars - value)}</Text>
    </>
  );
};

export default StarsValue;
