import { Image } from 'expo-image';
import { useServices } from '../../context/ServicesContext';

/** expo-image decodes at the size of the view. A disk cache would keep copies of deleted photos. */
const StoredPhoto = ({ fileName, label = '', contentFit = 'cover', ...props }) => {
  const { photos } = useServices();
  return (
    <Image
      source={photos.getDisplayUri(fileName)}
      recyclingKey={fileName}
      cachePolicy="memory"
      contentFit={contentFit}
      accessible={label !== ''}
      accessibilityLabel={label}
      {...props}
    />
  );
};

export default StoredPhoto;
