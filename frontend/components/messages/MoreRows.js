import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, size, TextButton } from '../kit';

/** Stands where a list's next page will come. */
export function MoreRows({ failed, onRetry }) {
  const { t } = useTranslation('messages');
  return (
    <View style={styles.place}>
      {failed ? (
        <TextButton label={t('loadMore')} onPress={onRetry} />
      ) : (
        <ActivityIndicator aria-label={t('kit:loading')} color={colors.secondary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ place: { minHeight: size.compact, justifyContent: 'center' } });
