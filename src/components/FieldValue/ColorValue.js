import { Text } from 'react-native';

const ColorValue = ({ value }) => (
  <>
    <Text style={{ color: value }}>⬤</Text> {value}
  </>
);

export default ColorValue;
