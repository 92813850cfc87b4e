import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { ROUTES } from '../constants/routes';
import { useDevice } from '../context/ServicesContext';
import BackupScreen from '../screens/Backup/BackupScreen';
import CollectionEditorScreen from '../screens/Collections/CollectionEditorScreen';
import CollectionListScreen from '../screens/Collections/CollectionListScreen';
import FieldEditorScreen from '../screens/Collections/FieldEditorScreen';
import PdfExportScreen from '../screens/Export/PdfExportScreen';
import SpreadsheetExportScreen from '../screens/Export/SpreadsheetExportScreen';
import ImportScreen from '../screens/Import/ImportScreen';
import ItemListScreen from '../screens/ItemList/ItemListScreen';
import ItemDetailScreen from '../screens/Items/ItemDetailScreen';
import ItemFormScreen from '../screens/Items/ItemFormScreen';
import PhotoViewerScreen from '../screens/Items/PhotoViewerScreen';
import PreferencesScreen from '../screens/Preferences/PreferencesScreen';
import StatisticsScreen from '../screens/Statistics/StatisticsScreen';
import CollectionScope from './CollectionScope';

const Stack = createNativeStackNavigator();

const renderScreenLayout = ({ route, children }) =>
  route.params?.collectionId ? (
    <CollectionScope collectionId={route.params.collectionId}>{children}</CollectionScope>
  ) : (
    children
  );

const RootStack = () => {
  const { linking } = useDevice();
  const { dark, palette } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(() => {
    const baseTheme = dark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } };
  }, [dark, palette]);

  return (
    <NavigationContainer theme={navigationTheme} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen name={ROUTES.COLLECTION_LIST} component={CollectionListScreen} />
        <Stack.Screen name={ROUTES.COLLECTION_EDITOR} component={CollectionEditorScreen} />
        {/* A swipe on Android's formSheet would bypass the unsaved-changes guard. */}
        <Stack.Screen
          name={ROUTES.FIELD_EDITOR}
          component={FieldEditorScreen}
          options={{ presentation: 'transparentModal', animation: 'fade' }}
        />
        <Stack.Screen name={ROUTES.ITEM_LIST} component={ItemListScreen} />
        <Stack.Screen name={ROUTES.ITEM_FORM} component={ItemFormScreen} />
        <Stack.Screen name={ROUTES.ITEM_DETAIL} component={ItemDetailScreen} />
        <Stack.Screen
          name={ROUTES.PHOTO_VIEWER}
          component={PhotoViewerScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name={ROUTES.STATISTICS} component={StatisticsScreen} />
        <Stack.Screen name={ROUTES.PDF_EXPORT} component={PdfExportScreen} />
        <Stack.Screen name={ROUTES.SPREADSHEET_EXPORT} component={SpreadsheetExportScreen} />
        <Stack.Screen name={ROUTES.IMPORT} component={ImportScreen} />
        <Stack.Screen name={ROUTES.BACKUP} component={BackupScreen} />
        <Stack.Screen name={ROUTES.PREFERENCES} component={PreferencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootStack;
