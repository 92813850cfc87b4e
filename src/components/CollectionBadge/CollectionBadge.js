import { getCollectionIconName } from '../../constants/appearance';
import IconBadge from '../IconBadge/IconBadge';

const CollectionBadge = ({ collection, size }) => (
  <IconBadge icon={getCollectionIconName(collection)} accent={collection.color} size={size} />
);

export default CollectionBadge;
