import { View } from 'react-native';
import { Row } from './Row';
import { Sheet } from './Sheet';

/** A sheet of actions, each with the props of a Row. Choosing one closes the sheet. */
export function Menu({ title, actions, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.filter(Boolean).map(({ onPress, ...row }) => (
          <Row
            key={row.label}
            {...row}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
