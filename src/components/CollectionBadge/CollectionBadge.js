import { DEFAULT_ICON } from '../../constants/appearance';
import IconBadge from '../IconBadge/IconBadge';

const CollectionBadge = ({ collection, size }) => (
  <IconBadge icon={`${collection.icon ?? DEFAULT_ICON}-outline`} accent={collection.color} size={size} />
);

export default CollectionBadge;
