import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** iOS drops a modal that opens while another is open or closing, so layers are not modals here. */
export function Layer({ onClose, children }) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
