import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export const imageResizer = {
  /** Writes an upright JPEG without metadata to the cache, at most `maxSide` on its long side. Returns its URI. */
  resizeImage: async (uri, { maxSide, quality }) => {
    const context = ImageManipulator.manipulate(uri);
    const nativeObjects = [context];
    try {
      let image = await context.renderAsync();
      nativeObjects.push(image);
      // resize() also enlarges, and distorts when given both sides.
      if (Math.max(image.width, image.height) > maxSide) {
        image = await context
          .resize(image.width >= image.height ? { width: maxSide } : { height: maxSide })
          .renderAsync();
        nativeObjects.push(image);
      }
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
    } finally {
      for (const nativeObject of nativeObjects) nativeObject.release();
    }
  },
};
