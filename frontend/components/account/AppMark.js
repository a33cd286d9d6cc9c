import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import icon from '../../assets/icon.png';
import { radius } from '../kit';

export const AppMark = () => <Image source={icon} accessibilityLabel="" style={styles.mark} />;

const styles = StyleSheet.create({ mark: { width: 64, height: 64, borderRadius: radius.control } });
