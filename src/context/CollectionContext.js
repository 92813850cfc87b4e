import { createContext, useContext } from 'react';

export const CollectionContext = createContext(undefined);

/** The collection that the route's `collectionId` names. Undefined on a route without one. */
export const useRouteCollection = () => useContext(CollectionContext);
