import Inter_400Regular from '@assets/fonts/Inter_400Regular.ttf';
import Inter_600SemiBold from '@assets/fonts/Inter_600SemiBold.ttf';
import Montserrat_700Bold from '@assets/fonts/Montserrat_700Bold.ttf';
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const fontAssets = {
  Inter_400Regular,
  Inter_600SemiBold,
  Montserrat_700Bold,
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};
