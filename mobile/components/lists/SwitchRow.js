import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import ListRow from './ListRow';

/** The whole row is the switch. The drawn one only shows its value. */
const SwitchRow = ({ value, onChange, isDisabled, ...rowProps }) => (
    <ListRow
        {...rowProps}
        role="switch"
        aria-checked={value}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        trailing={
            <View aria-hidden style={styles.indicator}>
                <Switch value={value} disabled={isDisabled} />
            </View>
        }
    />
);

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });

export default SwitchRow;
