import { StyleSheet } from 'react-native';

import { RADII, TOUCH_TARGET_SIZE } from '../../src/theme';
import Icon from '../display/Icon';
import Touchable from './Touchable';

const IconAction = ({ icon, label, size = 26, color, isDisabled, onPress }) => (
    <Touchable
        aria-label={label}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={styles.button}
    >
        <Icon name={icon} size={size} color={isDisabled ? 'outlineVariant' : color} />
    </Touchable>
);

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET_SIZE,
        height: TOUCH_TARGET_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.round,
    },
});

export default IconAction;
