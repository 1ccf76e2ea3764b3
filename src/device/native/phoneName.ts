import { Platform } from 'react-native';

export function phoneName(): string {
  if (Platform.OS === 'android') {
    const { Brand, Model } = Platform.constants;
    return Model.toLowerCase().startsWith(Brand.toLowerCase()) ? Model : `${Brand} ${Model}`;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
