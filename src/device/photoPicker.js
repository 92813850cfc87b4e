import * as ImagePicker from 'expo-image-picker';

// The resizer compresses once, so the picker keeps full quality.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

const getAssetUri = (result) => result?.assets?.[0]?.uri ?? null;

/** `source` is "camera" or "library". Every URI is a copy in the cache; null means that the user cancelled. */
export const photoPicker = {
  /** Limited library access counts as granted. */
  requestPermission: async (source) => {
    const request =
      source === 'camera' ? ImagePicker.requestCameraPermissionsAsync : ImagePicker.requestMediaLibraryPermissionsAsync;
    const { granted, accessPrivileges } = await request();
    return granted || accessPrivileges === 'limited';
  },

  pickImage: async (source) => {
    const launchPicker = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    return getAssetUri(await launchPicker(PICKER_OPTIONS));
  },

  /** The result that arrived after Android destroyed the activity. */
  getPendingImage: async () => getAssetUri(await ImagePicker.getPendingResultAsync()),
};
